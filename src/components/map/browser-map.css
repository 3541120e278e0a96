@import 'maplibre-gl/dist/maplibre-gl.css';

.maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
}

.maplibregl-marker :is(button, img) {
  display: block;
  padding: 0;
  border: 0;
  background: none;
}
.maplibregl-marker button {
  cursor: pointer;
}
.maplibregl-marker button:active {
  opacity: 0.6;
}
.maplibregl-marker:has(> img[alt='']) {
  pointer-events: none;
}

/* The map data's credit stays in sight, above the drawer and the markers. */
.maplibregl-ctrl-bottom-right {
  bottom: var(--covered-bottom);
  z-index: 10;
  font-size: 10px;
  line-height: 16px;
}
.maplibregl-ctrl.maplibregl-ctrl-attrib {
  border-top-left-radius: 6px;
  background: color-mix(in srgb, Canvas 75%, transparent);
  color: CanvasText;
}
.maplibregl-ctrl-attrib a {
  color: inherit;
  text-decoration: underline;
}
