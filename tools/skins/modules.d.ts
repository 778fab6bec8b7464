declare module "fontnik" {
  const fontnik: {
    range: (
      options: { font: Buffer; start: number; end: number },
      callback: (error: Error | null, pbf: Buffer) => void,
    ) => void;
  };
  export default fontnik;
}
