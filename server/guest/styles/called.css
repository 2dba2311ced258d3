/* "It's your turn" takes the whole page. Colour and size carry it, so it needs no motion. */
[data-stage='notified'] {
  min-height: 100vh;
  background: var(--success);
}
[data-stage='notified'] .band,
[data-stage='notified'] .standing,
[data-stage='notified'] .freshness {
  --button: var(--on-success);
  --text-secondary: var(--on-success);
  background: none;
  box-shadow: none;
  color: var(--on-success);
}
[data-stage='notified'] .freshness {
  --brand: var(--on-success);
  --success: var(--on-success);
}
[data-stage='notified'] .standing {
  padding: min(40px, 4vh) 0 12px;
}
.calling h2 {
  color: inherit;
  font-size: min(3.25rem, 11.5vw);
  line-height: 1.1;
}
.calling .key-fact {
  padding: 2px 20px;
  border: 2px solid;
  border-radius: 1.5em;
  font-size: 1.625rem;
}
.calling .emblem {
  position: relative;
  width: 96px;
  height: 96px;
  margin-bottom: 12px;
  border-radius: 50%;
  background: var(--on-success);
  color: var(--success);
  font-size: 40px;
}
.calling .emblem::before {
  content: '';
  position: absolute;
  inset: 0;
  border: 3px solid var(--on-success);
  border-radius: 50%;
  animation: ripple 1.2s ease-out 4;
}
.calling .icon {
  transform-origin: top;
  animation: ring 1.2s 4;
}

@keyframes ripple {
  to {
    opacity: 0;
    transform: scale(1.7);
  }
}
@keyframes ring {
  10%,
  30% {
    transform: rotate(14deg);
  }
  20%,
  40% {
    transform: rotate(-14deg);
  }
  50% {
    transform: none;
  }
}
