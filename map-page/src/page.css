@import 'maplibre-gl/dist/maplibre-gl.css';
@import '@fontsource/source-sans-3/400.css';
@import '@fontsource/source-sans-3/400-italic.css';
@import '@fontsource/source-sans-3/600.css';

body {
  margin: 0;
  background: #d5e2bf;
  user-select: none;
  -webkit-touch-callout: none;
}

#map {
  position: fixed;
  inset: 0;
  font:
    10px/16px 'Source Sans 3',
    sans-serif;
}

#map canvas {
  outline: none;
}

/* The scale and the attribution stay above the app's sheet and beside its floating buttons. */
#map .maplibregl-ctrl-bottom-left {
  right: 56px;
  bottom: calc(var(--bottom-inset, 0px) + 4px);
}

#map .maplibregl-ctrl {
  margin: 0 0 4px 10px;
  padding: 0 5px;
  background: rgba(255, 255, 255, 0.8);
  color: #33392f;
  pointer-events: none;
}

#map .maplibregl-ctrl-attrib {
  border-radius: 4px;
}

#map .maplibregl-ctrl-scale {
  border-width: 1.5px;
  border-color: currentColor;
}
