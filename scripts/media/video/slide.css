/* The font size of a `.fit` box is its maximum. captureSlides.ts reduces it until the text fits. */

.slide {
  --placeholder: color-mix(in srgb, var(--volume-main) 9%, var(--volume-light));
  --tint: color-mix(in srgb, var(--volume-main) 24%, var(--volume-light));
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100vh;
  /* Full-screen subtitles cover the bottom 12%. */
  padding: 0 44px 12vh;
  overflow: hidden;
  background: var(--volume-light);
  font-weight: 800;
  line-height: 1.15;
}

h1,
h2 {
  font: inherit;
}

header {
  flex: none;
  align-content: center;
  height: 116px;
  padding-top: 16px;
  color: var(--volume-dark);
  font-size: 66px;
  text-align: center;
  white-space: nowrap;
}

footer {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  align-items: center;
  gap: 14px;
  height: 64px;
  padding: 0 44px;
  background: var(--volume-main);
  color: var(--volume-on-main);
  font-size: 30px;

  img {
    align-self: end;
    width: 76px;
    height: 76px;
    margin-bottom: 4px;
    padding: 3px;
    border: 5px solid var(--volume-main);
    border-radius: 50%;
    background: var(--surface);
    overflow: visible;
  }

  .volume-code {
    margin-left: auto;
  }
}

.stage {
  flex: 1;
  min-height: 0;
  padding: 6px 0;
}

.highlight {
  padding: 0 0.06em;
  box-decoration-break: clone;
  /* The background is taller than a line and would cover the descenders of the line above. */
  mix-blend-mode: darken;
}

.panel {
  --edge: var(--tint);
  border: 5px solid var(--edge);
  border-bottom-width: 11px;
  border-radius: 36px;
  background: var(--surface);

  &.current {
    --edge: var(--volume-main);
  }

  &.upcoming {
    --edge: var(--placeholder);
    background: var(--placeholder);
  }
}

.upcoming :is(.text, .card-picture, img) {
  visibility: hidden;
}

.bubble {
  position: relative;
  min-width: 0;

  &::before {
    content: "";
    position: absolute;
    top: 50%;
    left: -3px;
    width: var(--tail-size);
    height: var(--tail-size);
    border: solid var(--edge);
    border-width: 0 0 5px 5px;
    border-bottom-left-radius: 8px;
    background: inherit;
    translate: -50% -50%;
    rotate: 45deg;
  }
}

.mascot-scene {
  display: grid;
  grid-template: 100% / 400px minmax(0, 1fr);
  align-items: center;
  gap: 44px;
  height: 100%;
  padding: 44px 0 18px;

  .mascot {
    width: 100%;
    aspect-ratio: 1;
    padding: 24px 28px 32px;
    background: radial-gradient(closest-side, var(--tint) 99.4%, transparent);
  }

  .bubble {
    --tail-size: 44px;
    padding: 16px 0;
    border-radius: 56px;
    text-align: center;
  }

  .fit {
    display: flex;
    flex-direction: column;
    justify-content: safe center;
    gap: 20px;
    min-height: 290px;
    max-height: 520px;
    padding: 16px 40px;
    font-size: 96px;
    white-space: pre-line;
    text-wrap: balance;

    img {
      flex: none;
      height: 230px;
    }
  }
}

.title-slide {
  --circle: color-mix(in srgb, var(--surface) 12%, transparent);
  background:
    radial-gradient(circle 300px at 244px 330px, var(--circle) 99.6%, transparent),
    radial-gradient(circle 190px at 1240px 10px, var(--circle) 99.4%, transparent),
    radial-gradient(circle 110px at 1090px 690px, var(--circle) 99%, transparent),
    var(--volume-main);
  color: var(--volume-on-main);

  .module-picture {
    position: absolute;
    top: 70px;
    left: 300px;
    width: 160px;
    height: 160px;
    padding: 28px;
    background: radial-gradient(closest-side, var(--success-light) 98.6%, transparent);
  }

  .mascot-scene {
    gap: 84px;
  }

  .mascot {
    padding: 44px;
  }

  .fit {
    padding-right: 0;
    font-size: 104px;
  }

  .module-title {
    align-self: start;
    padding: 10px 28px;
    border-radius: 36px;
    background: var(--volume-light);
    color: var(--volume-dark);
    font-size: 44px;
  }

  footer {
    background: var(--volume-dark);
    color: var(--surface);

    img {
      display: none;
    }
  }
}
