// Metro resolves an imported asset to a module id on phones, and to a URL in a browser.
declare module '*.m4a' {
  const asset: number | string;
  export default asset;
}

declare module '*.webp' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const asset: string;
  export default asset;
}

declare module '*.css';
