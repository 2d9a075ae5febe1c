#watch-face {
  position: relative;
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  width: 208px;
  height: 252px;
  margin: 14px auto 18px;
  padding: 16px 12px 12px;
  border-radius: 46px;
  background: var(--screen);
  box-shadow:
    0 0 0 4px black,
    0 0 0 9px var(--raised),
    0 0 0 10px var(--undiscovered);
  font-size: 15px;
  font-variant-numeric: tabular-nums;
  line-height: 1.25;
}
/* The crown. */
#watch-face::after {
  content: '';
  position: absolute;
  top: 52px;
  right: -17px;
  width: 7px;
  height: 38px;
  border-radius: 0 4px 4px 0;
  background: var(--undiscovered);
}
#watch-face :is(h3, strong, [role='timer']) {
  margin: 0;
  font-family: Inter_800ExtraBold, sans-serif;
  font-size: 18px;
  font-weight: normal;
}
#watch-face [role='timer'] {
  font-size: 40px;
  line-height: 1.1;
}
#watch-face small {
  color: var(--muted);
  font:
    13px Inter_600SemiBold,
    sans-serif;
}
#watch-face .watch-points {
  color: var(--points);
}
#watch-face .watch-warning {
  color: var(--caution);
}
#watch-face .watch-recording {
  color: var(--goText);
}

.watch-page,
.watch-message {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: safe center;
  gap: 8px;
  overflow: auto;
  scrollbar-width: none;
}
.watch-message {
  align-items: center;
  text-align: center;
  overflow-wrap: anywhere;
}
.watch-heading {
  display: grid;
  gap: 2px;
  padding: 0 8px 2px;
}
.watch-stat {
  padding: 0 8px;
}
#watch-face .watch-stat strong {
  font-size: 28px;
}

#watch-face .watch-button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: 100%;
  height: 50px;
  border: 0;
  border-radius: 25px;
  font:
    16px Inter_700Bold,
    sans-serif;
}
#watch-face .watch-button:active {
  opacity: 0.7;
}
#watch-face [data-variant='go'] {
  background: var(--go);
  color: var(--ink);
}
#watch-face [data-variant='action'] {
  background: var(--action);
}

.watch-targets {
  display: grid;
  gap: 5px;
}
.watch-targets > small {
  padding: 0 12px;
}
.watch-target {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 12px;
  border-radius: 14px;
  background: var(--raised);
}
.watch-target > * {
  display: grid;
}

#watch-face [role='tablist'] {
  display: flex;
  justify-content: center;
}
#watch-face [role='tab'] {
  padding: 6px 6px 4px;
  border: 0;
  background: none;
  color: var(--muted);
  font:
    11px Inter_600SemiBold,
    sans-serif;
}
#watch-face [aria-selected='true'] {
  color: var(--link);
  text-decoration: underline 2px;
  text-underline-offset: 4px;
}

@media (prefers-reduced-motion: no-preference) {
  #watch-face:has(.watch-discovery) {
    animation: watch-vibration 70ms 6 alternate;
  }
}
@keyframes watch-vibration {
  to {
    translate: 3px;
  }
}
