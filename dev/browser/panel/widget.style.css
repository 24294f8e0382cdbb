.widget {
  display: grid;
  grid-template-columns: 1fr 1fr;
  justify-items: center;
  gap: 8px;
  padding: 14px 18px;
  border-radius: 22px;
  background: #1e293b;
  color: #f5fef2;
}

.widget strong {
  grid-column: 1 / -1;
  justify-self: start;
  font:
    16px/22px Literata-Bold,
    serif;
}

.widget small {
  grid-column: 1 / -1;
  font-size: 13px;
}

.ring {
  width: 120px;
  fill: currentcolor;
  text-anchor: middle;
}

.ring.protein {
  --accent: #c4b5fd;
}

.ring.fiber {
  --accent: #4ade80;
}

.ring circle {
  fill: none;
  stroke-width: 10;
}

.ring .track {
  stroke: #334155;
}

.ring .progress {
  stroke: var(--accent);
  stroke-linecap: round;
  rotate: -90deg;
}

.ring .figure {
  font:
    22px Literata-Bold,
    serif;
}

.ring .caption {
  font-size: 11px;
}

.ring .label {
  fill: var(--accent);
  font:
    12px Literata-SemiBold,
    serif;
}
