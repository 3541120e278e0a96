.wall-clock-picker {
  position: absolute;
  inset: 1px;
  width: calc(100% - 2px);
  height: calc(100% - 2px);
  padding: 0;
  border: 0;
  border-radius: 11px;
  font:
    16px -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  letter-spacing: -0.3px;
  text-align: center;
  cursor: pointer;
  opacity: 0;
  appearance: none;
}

.wall-clock-picker:focus {
  opacity: 1;
}

.wall-clock-picker::-webkit-calendar-picker-indicator {
  display: none;
}
