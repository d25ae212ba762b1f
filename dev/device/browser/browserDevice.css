/* These parts stand in for the system's own, so they take nothing from the app's theme. */
:root {
  --device-surface: #ffffff;
  --device-ink: #1c1917;
  --device-muted: #57534e;
  --device-line: #d6d3d1;
  --device-tint: #0e6776;
  --device-danger: #b91c1c;
  --device-land: #ebeae4;
  --device-park: #d9e7d0;
  --device-water: #b9e2ea;
  --device-road: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --device-surface: #292524;
    --device-ink: #f5f5f4;
    --device-muted: #a8a29e;
    --device-line: #57534e;
    --device-tint: #5ed0de;
    --device-danger: #fca5a5;
    --device-land: #252321;
    --device-park: #223026;
    --device-water: #143c45;
    --device-road: #44403c;
  }
}

.device-cover {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.device-map {
  overflow: clip;
  background: var(--device-land);
}

.device-map-surface {
  cursor: crosshair;
  touch-action: none;
}

.device-radius {
  fill: var(--device-tint);
  fill-opacity: 0.15;
  stroke: var(--device-tint);
  stroke-width: 1.5;
}

.device-map .device-pin {
  position: absolute;
  width: 22px;
  height: 22px;
  translate: -50% -50%;
  border: 3px solid #ffffff;
  border-radius: 50%;
  background: var(--device-tint);
}

.device-map .device-pin[aria-pressed="true"] {
  scale: 1.3;
  background: #fb923c;
}

.device-zoom {
  position: absolute;
  top: 8px;
  left: 8px;
  display: grid;
  gap: 4px;
}

.device-zoom button {
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: var(--device-surface);
  color: var(--device-ink);
  font:
    20px system-ui,
    sans-serif;
  box-shadow: 0 0 0 1px var(--device-line);
}

.device-dialog {
  position: fixed;
  display: grid;
  place-items: center;
  max-width: none;
  max-height: none;
  margin: 0;
  background: rgb(0 0 0 / 0.45);
}

.device-dialog form,
.device-controls {
  display: grid;
  gap: 14px;
  box-sizing: border-box;
  width: 280px;
  padding: 20px;
  border-radius: 20px;
  background: var(--device-surface);
  color: var(--device-ink);
  font:
    15px / 1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  accent-color: var(--device-tint);
  color-scheme: light dark;
}

.device-dialog h2,
.device-controls legend {
  font-size: 17px;
  font-weight: 600;
}

.device-dialog p,
.device-controls p,
.device-controls output {
  color: var(--device-muted);
  font-size: 14px;
}

.device-dialog input,
.device-controls input[type="text"] {
  width: 100%;
  margin: 6px 0;
  padding: 10px;
  border: 1px solid var(--device-line);
  border-radius: 10px;
  background: none;
}

.device-dialog footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  margin: 0 -10px -10px;
}

.device-dialog button {
  min-height: 44px;
  padding: 0 12px;
  color: var(--device-tint);
  font-weight: 600;
}

.device-dialog button[data-destructive="true"] {
  color: var(--device-danger);
}

.device-controls label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 0;
}
