export interface ImageAdapter {
  /**
   * Writes an upright JPEG without metadata to a temporary file, and returns its URI. A smaller
   * image is not enlarged. It rejects when `uri` is not a readable image.
   */
  convertToJpeg(uri: string, options: { maxEdgePx: number; quality: number }): Promise<string>;
}
