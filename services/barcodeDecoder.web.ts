// Has the web decoder load its wasm from this origin, and not from a CDN.
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => '/zxing_reader.wasm' } });
}
