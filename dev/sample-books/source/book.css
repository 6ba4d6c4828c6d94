@page {
  size: 600px 800px;
  margin: 0;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  color: #1f2937;
  font:
    17px/26px 'Source Serif',
    serif;
}
.science {
  --accent: #047857;
  --tint: #ecfdf5;
  --cover: linear-gradient(160deg, #047857, #10b981);
}
.maths {
  --accent: #1d4ed8;
  --tint: #eff6ff;
  --cover: linear-gradient(160deg, #2563eb, #6366f1);
}
.history {
  --accent: #b43c0b;
  --tint: #fff7ed;
  --cover: linear-gradient(160deg, #c2410c, #f59e0b);
}

/* The right padding keeps the margin free for the Reader's markers. */
section {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 14px;
  width: 600px;
  height: 800px;
  padding: 42px 70px 58px 48px;
  overflow: hidden;
  break-inside: avoid;
}
section[data-label]::after {
  content: attr(data-label);
  position: absolute;
  left: 48px;
  bottom: 24px;
  color: var(--accent);
  font: 700 12px Inter;
}
header p {
  color: var(--accent);
  font: 700 13px/18px Inter;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h1 {
  font: 800 35px/44px Inter;
  letter-spacing: -0.025em;
}
h2 {
  color: var(--accent);
  font: 700 16px/22px Inter;
}
section > svg {
  flex: none;
  width: 100%;
  border-radius: 13px;
}
svg {
  font-family: Inter;
}
.labels {
  fill: #1f2937;
  font-size: 13px;
  font-weight: 700;
  text-anchor: middle;
}
.notes {
  fill: #374151;
  font-size: 11.5px;
  font-weight: 400;
  text-anchor: middle;
}
.arrows {
  fill: none;
  stroke: #374151;
  stroke-width: 2;
  stroke-linecap: round;
  marker-end: url(#arrowhead);
}

aside {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 13px 18px 16px;
  border-radius: 13px;
  background: var(--tint);
  font: 15.5px/22px Inter;
}
hr {
  flex: 1;
  min-height: 30px;
  border: 0;
  border-bottom: 1px dotted #6b7280;
}
hr + p {
  margin-top: 12px;
}
.blanks {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr 1fr;
  gap: 0 24px;
}
.blanks p {
  display: flex;
  align-items: flex-end;
  gap: 8px;
  min-height: 34px;
}
.blanks p::after {
  content: '';
  flex: 1;
  border-bottom: 1px dotted #6b7280;
}
.drawing-area {
  flex: 1;
  margin-top: 10px;
  border: 1px dashed #9ca3af;
  border-radius: 9px;
  background: #fff;
}

.cover {
  gap: 6px;
  padding: 64px 40px 0 80px;
  background: var(--cover);
  color: #fff;
  font: 44px/54px Inter;
  letter-spacing: -0.015em;
}
.cover b {
  font: 800 90px/100px Inter;
  letter-spacing: -0.04em;
}
.cover > svg {
  position: absolute;
  inset: 0;
  border-radius: 0;
}
.contents {
  margin: 6px 0;
  padding: 0;
  font: 16px/22px Inter;
  list-style: none;
}
.contents li {
  display: flex;
  justify-content: space-between;
  padding: 9px 0;
  border-bottom: 1px solid #e5e7eb;
}
.contents b {
  color: var(--accent);
}
