export interface RasterImageProps {
  uri: string;
  top: number;
  width: number;
  height: number;
  /** True for a picked file, whose size is not bounded like that of a rendition. */
  isOriginal?: boolean;
  /** Called once the pixels are decoded and can be drawn in the next frame. */
  onDecode?(): void;
  onError?(): void;
}
