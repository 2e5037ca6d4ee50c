.lead {
  margin-bottom: 24px;
  color: var(--text-muted);
}

.card,
.notice {
  margin-bottom: 16px;
  padding: 20px;
  border-radius: var(--radius-card);
}

.card {
  background: var(--surface);
  box-shadow: 0 2px 12px rgb(8 51 68 / 8%);
}

.notice {
  background: var(--accent-container);
  color: var(--on-accent-container);
}

.card > :first-child {
  margin-top: 0;
}

.card > :last-child {
  margin-bottom: 0;
}

.illustration {
  float: right;
  margin-left: 12px;
}

.overline,
.button {
  font-size: 1.0625rem;
  font-weight: 700;
  letter-spacing: 0.065em;
  text-align: center;
  text-transform: uppercase;
}

.overline {
  margin-bottom: 12px;
  color: var(--text-muted);
}

.button {
  display: block;
  padding: 14px 20px;
  border: 2px solid var(--primary);
  border-radius: 2rem;
  background: var(--primary);
  color: var(--on-primary);
  text-decoration: none;
}

.button.outlined {
  border-color: var(--outline);
  background: none;
  color: var(--primary);
}

.button:hover {
  border-color: var(--text);
}

.button:active {
  opacity: 0.75;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 12px;
}

.button-row .button {
  flex: 1 1 auto;
}

.invite-code {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  font-size: min(2.25rem, 17vw);
  font-weight: 700;
  letter-spacing: 0.1em;
  text-align: center;
  user-select: all;
}

.invite-code span {
  flex: 1;
  padding: 10px 6px 10px calc(6px + 0.1em);
  border-radius: var(--radius-field);
  background: var(--primary-container);
  white-space: nowrap;
}

.steps {
  margin: 16px 0 0;
  padding: 0;
  counter-reset: step;
  list-style: none;
}

.steps li {
  position: relative;
  margin-top: 20px;
  padding-left: 52px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  position: absolute;
  top: calc(0.725em - 19px);
  left: 0;
  width: 38px;
  border-radius: 50%;
  background: var(--accent-container);
  color: var(--on-accent-container);
  font-size: 22px;
  font-weight: 700;
  line-height: 38px;
  text-align: center;
}

.steps strong {
  display: block;
}

@media (min-width: 60rem) {
  .invite-code {
    font-size: 3rem;
  }
}

/* A computer cannot open the app, so its instructions come before the button. */
@media (hover: hover) and (min-width: 60rem) {
  .sign-in-options {
    display: flex;
    flex-direction: column-reverse;
  }
}
