.map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: #071022;
}

.map > :first-child {
  height: 100%;
}

.map-pin,
.map-user {
  position: absolute;
  transform: translate(-50%, -50%);
}

.map-pin {
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: #f5f7fa;
  font:
    14px Manrope_800ExtraBold,
    sans-serif;
  cursor: pointer;
}

.map-pin span {
  position: relative;
}

.map-user {
  width: 14px;
  height: 14px;
  border: 3px solid #f5f7fa;
  border-radius: 50%;
  background: #56b9ff;
  pointer-events: none;
}

.map-marker {
  position: absolute;
  width: 52px;
  height: 80px;
  transform: translate(-50%, -80%);
  cursor: grab;
  touch-action: none;
}
