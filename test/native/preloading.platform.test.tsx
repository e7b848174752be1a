import { render, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Platform } from "react-native";
import { RemoteImageProvider, usePreloadImages } from "@/features/images/image-source";
import { UnseenPictures } from "@/features/images/unseen-pictures";

const SCREENS = [{ id: "next", imageKey: "next", width: 390, height: 844, placeholder: "data:," }];

const getFileUri = (imageKey, name) => `file:///${imageKey}/${name}.webp`;

function Preloader() {
  usePreloadImages(SCREENS);
  return <UnseenPictures screens={SCREENS} viewport={{ width: 390, height: 844 }} />;
}

function listMountedUris() {
  return screen
    .queryAllByTestId("image", { includeHiddenElements: true })
    .map(({ props }) => props.source.uri);
}

test("a cached screen is prefetched on iOS, and mounted unseen on Android", async () => {
  const prefetch = jest.spyOn(Image, "prefetch");

  render(
    <RemoteImageProvider getUrl={getFileUri}>
      <Preloader />
    </RemoteImageProvider>,
  );

  const uris = ["file:///next/tile-0.webp"];
  await waitFor(() =>
    expect({
      prefetched: prefetch.mock.calls.map(([uri]) => uri),
      mounted: listMountedUris(),
    }).toEqual(
      Platform.select({
        ios: { prefetched: uris, mounted: [] },
        android: { prefetched: [], mounted: uris },
      }),
    ),
  );
});
