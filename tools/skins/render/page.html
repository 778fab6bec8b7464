<!doctype html>
<body style="margin: 0">
  <script type="module">
    import { Map } from "/maplibre/maplibre-gl.mjs";

    /** Resolves with the drawn map as a PNG data URL, and rejects on the first map error. */
    window.drawMap = async ({ style, camera, width, height, pixelRatio }) => {
      const container = document.body.appendChild(document.createElement("div"));
      Object.assign(container.style, { width: `${width}px`, height: `${height}px` });
      const map = new Map({
        container,
        style,
        ...camera,
        pixelRatio,
        fadeDuration: 0,
        attributionControl: false,
        canvasContextAttributes: { preserveDrawingBuffer: true },
      });
      try {
        await new Promise((resolve, reject) => {
          map.once("idle", resolve);
          map.on("error", ({ error }) => reject(new Error(error.message)));
          map.on("styleimagemissing", ({ id }) => reject(new Error(`Sprite "${id}" is missing`)));
        });
        return map.getCanvas().toDataURL();
      } finally {
        map.remove();
        container.remove();
      }
    };
  </script>
</body>
