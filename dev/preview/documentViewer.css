.document-viewer {
  display: flex;
  flex-direction: column;
  max-width: 100%;
  height: 100%;
  max-height: 100%;
  padding: 0;
  overflow: hidden;
  border: 0;
  color: var(--text);
  background: var(--surface);
}

.document-viewer::backdrop {
  background: rgb(0 0 0 / 60%);
}

.document-viewer header {
  display: flex;
  align-items: center;
  padding: 8px 12px 8px 16px;
  contain: inline-size;
}

.document-viewer h2 {
  flex: 1;
  margin: 0;
  overflow: hidden;
  font: 15px/20px Inter-SemiBold;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.document-viewer button {
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  font: 15px Inter-SemiBold;
  color: var(--accent);
  background: none;
  cursor: pointer;
}

.document-viewer button.primary {
  padding: 0 20px;
  color: var(--onAccent);
  background: var(--accent);
}

.document-viewer iframe {
  flex: 1;
  border: 0;
  background: white;
  color-scheme: light;
}
