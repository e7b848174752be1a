export interface RasterImageProps {
  uri: string;
  top: number;
  width: number;
  height: number;
  /** Called once the pixels are decoded and can be drawn in the next frame. */
  onDecode?(): void;
  onError?(): void;
}
