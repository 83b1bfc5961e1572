.preview-map {
  position: absolute;
  inset: 0;
  outline-offset: -2px;
}

.preview-map[data-interactive='false'] {
  pointer-events: none;
}

.preview-map[data-interactive='false'] * {
  pointer-events: none !important;
}

.preview-map[data-interactive='true'] .ol-viewport {
  touch-action: none;
}

.preview-map img {
  display: block;
}

.preview-map button {
  display: block;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
  cursor: pointer;
}

.preview-map button:active {
  opacity: 0.7;
}

.preview-map-pin {
  cursor: grab;
  touch-action: none;
}

.preview-map-callout {
  margin-bottom: 26px;
}
