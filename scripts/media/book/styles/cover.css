.cover {
  padding: 22mm 20mm 0;
  background: var(--volume-main);
  color: var(--volume-on-main);

  h1 {
    width: min-content;
    font-size: 66pt;
    line-height: 0.98;
  }

  h2 {
    font-size: 54pt;
    text-align: center;
  }
}

.cover-subtitle {
  margin-top: 3mm;
  font-size: 17pt;
}

.cover-level {
  position: absolute;
  top: 24mm;
  right: 0;
  padding: 3mm 16mm 3mm 10mm;
  border-radius: 14mm 0 0 14mm;
  background: var(--surface);
  color: var(--volume-dark);
  font-size: 38pt;
  font-weight: 800;
}

.cover-scene {
  position: relative;
  flex: none;
  width: 116mm;
  height: 116mm;
  margin: 15mm auto 8mm;
  border-radius: 50%;
  background: var(--volume-light);
  outline: 6mm solid color-mix(in srgb, var(--volume-main) 78%, var(--surface));
}

.cover-mascot {
  width: 88mm;
  margin: 9mm auto 0;
}

.cover-picture {
  position: absolute;
  top: -2mm;
  right: -28mm;
  width: 50mm;
  padding: 7mm;
  border-radius: 12mm;
  background: var(--surface);
  rotate: 8deg;
}

.cover-topics {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 4mm 8mm;
  padding: 9mm 15mm 10mm;
  border-radius: 16mm 16mm 0 0;
  background: var(--surface);
  color: var(--text);
  font-size: 15pt;

  img {
    width: 17mm;
  }

  p {
    width: 100%;
    text-align: center;
  }
}
