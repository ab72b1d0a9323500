body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100vh;
  margin: 0;
  overflow: hidden;
  background: #e7e7f2;
  color: #1f2340;
  font: 15px/1.4 system-ui, sans-serif;
}
.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 10px solid #1f2340;
  border-radius: 54px;
  box-shadow: 0 24px 60px rgb(31 35 64 / 30%);
}
iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  background: #bde8ff;
}
.camera-cutout,
.home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  background: #1f2340;
  pointer-events: none;
}
.camera-cutout {
  top: 10px;
  width: 110px;
  height: 28px;
}
.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
}
aside {
  width: 260px;
}
h1 {
  margin: 0;
  color: #27337f;
}
h2 {
  margin: 28px 0 8px;
  font-size: 15px;
}
p,
dd,
small {
  color: #5b6078;
}
button {
  width: 100%;
  margin-bottom: 8px;
  padding: 10px 14px;
  border: 2px solid transparent;
  border-radius: 14px;
  background: #fff;
  color: inherit;
  font: inherit;
  font-weight: 700;
  text-align: left;
  cursor: pointer;
}
button:hover {
  border-color: #0277b6;
}
small {
  display: block;
  font-weight: 400;
}
dl {
  display: grid;
  grid-template-columns: auto auto;
  margin: 0;
}
