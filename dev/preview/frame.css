body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  background: #dce2f0;
  color: #000c29;
  font:
    14px system-ui,
    sans-serif;
}
#phone {
  height: min(844px, 100vh - 40px);
  border: 8px solid #000c29;
  border-radius: 48px;
}
#controls,
label {
  display: grid;
  gap: 4px;
}
#controls {
  gap: 12px;
}
h1 {
  margin: 0;
  font-size: 18px;
}
button,
select {
  padding: 8px 12px;
  border: 1px solid #7480b0;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
