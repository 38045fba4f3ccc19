.cards {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  gap: 20px;
  font-size: 72px;

  .card {
    display: grid;
    gap: 12px;
    padding: 12px;
  }

  .card-picture {
    position: relative;
    border-radius: 22px;

    img {
      position: absolute;
      width: 100%;
      height: 100%;
      padding: 16px;
    }
  }

  .text {
    align-self: center;
    min-width: 0;
    text-align: center;
    white-space: pre-line;
    text-wrap: balance;
  }

  &[data-count="1"] {
    font-size: 92px;

    .card {
      grid-template-columns: 440px minmax(0, 1fr);
    }
  }

  &:is([data-count="2"], [data-count="3"]) {
    grid-auto-flow: column;
    grid-template-rows: minmax(270px, 1fr) max-content;

    .card {
      grid-row: span 2;
      grid-template: subgrid / minmax(0, 1fr);
    }

    .text {
      margin: 10px;
    }
  }

  &[data-count="4"] {
    grid-template: 1fr 1fr / repeat(2, minmax(0, 1fr));
    font-size: 64px;

    .card {
      grid-template-columns: 190px minmax(0, 1fr);
    }

    &.compact .card {
      grid-template-columns: 140px minmax(0, 1fr);
    }
  }
}

.table-scene {
  display: grid;
  grid-template: minmax(max-content, 1fr) / minmax(min-content, 1fr);
  grid-auto-flow: column;
  gap: 36px;
  font-size: 76px;
  white-space: nowrap;

  > img {
    align-self: center;
    width: 280px;
  }

  .panel {
    overflow: hidden;
  }

  table {
    width: 100%;
    height: 100%;
    border-spacing: 0;
  }

  td {
    padding: 0.1em 0.5em;
  }

  tr + tr td {
    border-top: 3px solid var(--volume-light);
  }

  .header {
    background: var(--placeholder);
    color: var(--volume-dark);
  }

  .current {
    background: var(--success-light);

    td:first-child {
      box-shadow: inset 12px 0 var(--volume-main);
    }
  }

  &.compact {
    white-space: normal;

    > img {
      width: 180px;
    }
  }
}

.sentences,
.dialogue {
  display: flex;
  flex-direction: column;
  justify-content: space-evenly;
  gap: 10px;
}

.sentences {
  gap: 16px;
  font-size: 80px;

  .sentence {
    display: flex;
    flex: 1 0 auto;
    align-items: center;
    gap: 20px;
    padding: 6px 16px;
    border: 5px solid transparent;
    border-radius: 36px;
    background: var(--placeholder);

    &.current {
      border-color: var(--volume-main);
      background: color-mix(in srgb, var(--surface) 55%, var(--volume-light));
    }

    img {
      flex: none;
      height: 120px;
    }

    &:only-child {
      flex-direction: column;
      align-items: stretch;
      justify-content: center;

      img {
        height: 250px;
      }
    }
  }

  .tiles {
    display: flex;
    gap: 0.18em;
    width: 100%;
    min-width: 0;
  }

  &.compact .tiles {
    flex-wrap: wrap;
  }

  .tile {
    flex: 1 0 auto;
    padding: 0.16em 0.28em;
    border-radius: 24px;
    text-align: center;

    &.highlighted {
      --edge: var(--success-dark);
      background: var(--success);

      .highlight {
        padding: 0;
        background: none;
      }
    }
  }
}

.dialogue {
  --avatar-size: 190px;
  --tail-size: 22px;
  font-size: 68px;

  &[data-count="3"] {
    --avatar-size: 146px;
    font-size: 60px;
  }

  &[data-count="4"] {
    --avatar-size: 108px;
    font-size: 56px;
  }

  .turn {
    display: flex;
    align-items: center;
    gap: 32px;

    img {
      flex: none;
      width: var(--avatar-size);
    }
  }

  .bubble {
    padding: 0.22em 0.5em;
  }

  &.compact .bubble {
    padding-block: 0;
    align-content: center;
    min-height: 88px;
  }

  .right {
    flex-direction: row-reverse;

    .bubble::before {
      left: calc(100% + 3px);
      rotate: 225deg;
    }
  }
}
