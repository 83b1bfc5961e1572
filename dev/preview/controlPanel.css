.panel {
  width: 300px;
}

.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.panel h1 {
  margin: 0;
  font: 26px/32px Fraunces-SemiBold;
}

.panel p {
  margin: 12px 0 0;
  font-size: 13px;
  line-height: 18px;
  color: var(--textMuted);
}

.panel h2 {
  margin: 20px 4px 8px;
  font: 12px/16px Inter-SemiBold;
  letter-spacing: 0.4px;
  text-transform: uppercase;
  color: var(--textMuted);
}

.panel-card {
  border-radius: 16px;
  background: var(--elevated);
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 44px;
  margin: 0 10px 0 16px;
}

.panel-row + .panel-row {
  border-top: 1px solid var(--border);
}

.panel-row select {
  height: 100%;
  border: 0;
  font: 14px Inter-SemiBold;
  text-align: right;
  color: var(--accent);
  background: var(--elevated);
  cursor: pointer;
}

.panel-buttons {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}

.panel-buttons > * {
  flex: 1;
  padding: 0;
  border: 0;
  border-radius: 12px;
  font: 14px/44px Inter-SemiBold;
  text-align: center;
  text-decoration: none;
  color: var(--text);
  background: var(--elevated);
  cursor: pointer;
}

.panel-buttons > :hover {
  color: var(--accent);
  background: var(--accentSoft);
}
