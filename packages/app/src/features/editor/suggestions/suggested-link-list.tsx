import { describeLink } from "@taptrail/core/suggestions/describe";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { IconButton } from "@/ui/controls/button";
import { useScreenSuggestions, useSuggestionActions } from "./use-screen-suggestions";

/** The dashed boxes as a list, for dismissing one and for the keyboard and screen readers. */
export function SuggestedLinkList(): ReactNode {
  const suggestions = useScreenSuggestions();
  const { acceptSuggestion, dismissSuggestion } = useSuggestionActions();
  if (suggestions.length === 0) return null;
  return (
    <LabeledGroup title="Suggested">
      <Card>
        {suggestions.map((item) => {
          const { title, detail } = describeLink(item.link, item.suggestion);
          const actions = (
            <>
              <IconButton
                icon={Plus}
                label={`Add: ${title}`}
                tone="accent"
                onPress={() => acceptSuggestion(item)}
              />
              <IconButton
                icon={X}
                label={`Dismiss: ${title}`}
                tone="muted"
                onPress={() => dismissSuggestion(item)}
              />
            </>
          );
          return <CardRow key={item.id} title={title} description={detail} actions={actions} />;
        })}
      </Card>
    </LabeledGroup>
  );
}
