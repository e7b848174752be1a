import { useState, type ReactElement, type ReactNode } from "react";
import { Card } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Column } from "@/ui/stack";

const PAGE_SIZE = 25;

interface ScreenRowListProps<Item> {
  items: readonly Item[];
  /** Returns a keyed CardRow. */
  renderRow(item: Item): ReactElement;
}

/** A card of rows inside a sheet. It mounts one page at a time, since a project has up to 2,000 screens. */
export function ScreenRowList<Item>({ items, renderRow }: ScreenRowListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Column>
      <Card>{items.slice(0, visibleCount).map(renderRow)}</Card>
      {items.length > visibleCount && (
        <Button
          variant="ghost"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
