declare module 'canvaskit-wasm/bin/full/canvaskit.wasm' {
  const url: string;
  export default url;
}
