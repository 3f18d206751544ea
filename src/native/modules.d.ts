declare module 'react-native-heic-converter' {
  type ConversionResult = { success: true; path: string } | { success: false; error: string };

  const converter: {
    convert(options: { path: string; quality: number }): Promise<ConversionResult>;
  };
  export default converter;
}

declare module '*.ttf' {
  /** Metro's asset id. */
  const assetId: number;
  export default assetId;
}
