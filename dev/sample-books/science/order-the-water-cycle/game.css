* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: grid;
  align-content: center;
  align-items: center;
  gap: 16px 32px;
  max-width: 1100px;
  min-height: 100vh;
  margin: auto;
  padding: 16px;
  background: #f0f9ff;
  color: #1f2937;
  font:
    17px/1.35 system-ui,
    sans-serif;
  user-select: none;
  -webkit-user-select: none;
}
@media (orientation: landscape) {
  body {
    grid-template-columns: 1.15fr 1fr;
    padding: 16px 32px;
  }
}
#scene {
  width: 100%;
  border-radius: 24px;
  background: linear-gradient(#bfe0fc, #e8f5ff);
}
#droplet {
  transition: transform 1.1s ease-in-out;
}
.cloud {
  fill: #fff;
  transition: fill 1s;
}
.vapour,
.rain {
  fill: none;
  stroke: #f97316;
  stroke-width: 4;
  stroke-linecap: round;
  stroke-dasharray: 3 11;
  opacity: 0;
  transition: opacity 0.6s;
  animation: flow 0.7s linear infinite;
}
.rain {
  stroke: #2563eb;
}
[data-location='air'] .vapour,
[data-location='mountain'] .rain {
  opacity: 1;
}
[data-location='mountain'] .cloud {
  fill: #94a3b8;
}
main {
  min-height: 270px;
}
#round {
  color: #047857;
  font-size: 13px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h1 {
  font-size: clamp(22px, 5vmin, 34px);
  letter-spacing: -0.02em;
}
#message {
  min-height: 2.7em;
  margin: 4px 0 8px;
}
#cards {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
button {
  min-height: clamp(60px, 12vmin, 92px);
  padding: 8px 12px;
  border: 2px solid #bae6fd;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 4px 0 #bae6fd;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  touch-action: manipulation;
}
button:active {
  transform: translateY(3px);
  box-shadow: none;
}
button:disabled {
  border-color: #6ee7b7;
  background: #d1fae5;
  box-shadow: none;
  color: #065f46;
}
button.incorrect {
  border-color: #fb923c;
  background: #fff7ed;
  animation: shake 0.35s;
}
#stars {
  margin-top: 8px;
  color: #d97706;
  font-size: 44px;
  text-align: center;
  animation: pop 0.6s;
}
#next {
  width: 100%;
  min-height: 56px;
  border: 0;
  background: #047857;
  box-shadow: 0 4px 0 #064e3b;
  color: #fff;
}
@keyframes flow {
  to {
    stroke-dashoffset: -14;
  }
}
@keyframes shake {
  25% {
    transform: translateX(-7px);
  }
  75% {
    transform: translateX(7px);
  }
}
@keyframes pop {
  from {
    transform: scale(0);
  }
  70% {
    transform: scale(1.2);
  }
}
@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
