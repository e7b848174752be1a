.device-area {
  display: grid;
  flex: 1;
  container-type: size;
  background: #131418;
}

.device {
  position: relative;
  overflow: hidden;
}

/* A phone on its side does not enlarge a portrait prototype. */
@media (min-width: 560px) and (max-height: 479px) {
  .device {
    justify-self: center;
    width: min(100%, var(--width) * max(1, var(--ratio)));
  }
}

@media (min-width: 720px) and (min-height: 480px) {
  .device-area {
    place-items: center;
    padding: 24px;
  }

  .device {
    --fitted-width: min(var(--width), 100cqw, 100cqh * var(--ratio));
    width: var(--fitted-width);
    aspect-ratio: var(--ratio);
    border-radius: var(--radius);
    background: #000;
    box-shadow:
      0 0 0 10px #000,
      0 0 0 11.5px #494952;
  }

  /* Covers the light fringe that clipping leaves at the corners. */
  .device::after {
    content: "";
    position: absolute;
    inset: 0;
    border-radius: inherit;
    box-shadow: inset 0 0 0 1px #000;
    pointer-events: none;
  }

  @supports (width: round(1px, 1px)) {
    .device {
      width: round(down, var(--fitted-width), 2px);
    }
  }
}
