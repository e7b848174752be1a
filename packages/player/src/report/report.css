html,
body {
  height: auto;
}
body:has(.message-page) {
  height: 100dvh;
}

.report {
  max-width: 1040px;
  margin: 0 auto;
  padding: 12px max(16px, env(safe-area-inset-right)) 64px max(16px, env(safe-area-inset-left));
  font-size: 15px;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.report section {
  margin-top: 24px;
}

.report section + section {
  margin-top: 48px;
}

.report section > * + * {
  margin-top: 16px;
}

.report section > header > * + * {
  margin-top: 4px;
}

.report h1 {
  font-size: 26px;
  line-height: 1.25;
}

.report h2 {
  font-size: 22px;
}

.report h3 {
  font-size: inherit;
  font-weight: 500;
}

.report .caption {
  color: var(--muted);
  font-size: 12px;
}

.group > h3 {
  margin-bottom: 8px;
}

.user-text {
  white-space: pre-line;
}

.card {
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--card);
}

.card > * {
  padding: 12px 16px;
}

.card > * + * {
  border-top: 1px solid var(--divider);
}

.overview-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
}

.outcomes {
  display: grid;
  flex: 1 1 260px;
  gap: 6px;
  align-content: start;
}

.figures {
  display: grid;
  flex: 1 1 320px;
  grid-template-columns: repeat(auto-fit, minmax(5em, 1fr));
  gap: 16px;
}

.figure-value {
  font-size: 22px;
}

.outcome-bar {
  display: flex;
  gap: 2px;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
}

.legend .mark {
  margin-right: 6px;
}

.mark {
  display: inline-block;
  min-width: 8px;
  height: 8px;
  border-radius: 4px;
  background: var(--field-outline);
}

.mark.direct,
.mark.completed {
  background: var(--success);
}

.mark.indirect {
  background: var(--accent);
}

.mark.elsewhere {
  background: #8b5cf6;
}

.mark.gave-up {
  background: var(--danger);
}

.portrait {
  --thumbnail-width: 84px;
  --heatmap-width: 150px;
}

.landscape {
  --thumbnail-width: 168px;
  --band-height: 30px;
  --heatmap-width: 280px;
}

.card > .flow {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(calc(var(--thumbnail-width) + 3.6em), 1fr));
  row-gap: 16px;
  padding: 16px;
  list-style: none;
}

.flow li {
  display: grid;
  grid-template-columns: var(--thumbnail-width) 1fr;
  align-content: start;
}

@media screen and (max-width: 559px) {
  .portrait {
    --thumbnail-width: 54px;
    --band-height: 38px;
  }
}

.flow :is(img, .missing-image) {
  width: 100%;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: var(--field);
  object-fit: cover;
  object-position: top;
}

.flow-label {
  grid-area: 2 / 1 / 3 / 3;
  padding: 4px 8px 0 0;
  font-size: 12px;
}

.flow-link {
  display: grid;
  grid-area: 1 / 2;
  grid-template-rows: 1fr auto 1fr;
  text-align: center;
}

.band {
  display: grid;
  grid-row: 2;
  place-content: center;
  height: calc(2px + var(--band-height, 62px) * var(--fraction));
  background: var(--hovered);
}

.drop-off {
  grid-row: 3;
  padding: 2px 4px;
  color: var(--danger);
  font-size: 12px;
  overflow-wrap: normal;
}

.heatmaps {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(var(--heatmap-width), 22%), 1fr));
  gap: 16px;
}

/* A tall screen is drawn narrower, so that it fits one printed page. */
.heatmap {
  position: relative;
  max-width: calc(760px * var(--ratio));
  aspect-ratio: var(--ratio);
  margin-bottom: 4px;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 8px;
}

.heatmap:has(.missing-image)::after {
  content: "Couldn't load this image. Reload to try again.";
  position: absolute;
  inset: 0;
  padding: 48px 12px;
  background: var(--field);
  color: var(--muted);
  font-size: 12px;
  text-align: center;
}

.heatmap > * {
  position: absolute;
  width: 100%;
}

.heatmap canvas {
  height: 100%;
  background: #ffffff47;
}

.ramp {
  display: inline-block;
  width: 48px;
  height: 6px;
  margin-right: 6px;
  border-radius: 3px;
}

.bar-row {
  display: grid;
  grid-template-columns: minmax(96px, 25%) 1fr 5em;
  gap: 8px;
  align-items: center;
  margin-top: 6px;
  font-size: 14px;
}

.bar-row > :last-child {
  text-align: right;
}

.bar,
.bar > div {
  height: 12px;
  border-radius: 4px;
  background: var(--field);
}

.bar > div {
  background: var(--accent);
}

@page {
  margin: 14mm;
}

@media print {
  body {
    background: none;
  }

  .report {
    padding: 0;
    font-size: 13px;
  }

  .portrait {
    --thumbnail-width: 72px;
  }

  .report .button {
    display: none;
  }

  header,
  figure,
  blockquote,
  .overview-row,
  .chart,
  .card:has(.flow),
  .flow li,
  .user-text {
    break-inside: avoid;
  }

  section > header,
  h2,
  h3 {
    break-after: avoid;
  }
}
