import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectProfile } from '../../../src/selectors/session';

import { signInAsTestAccount } from './sessionActions';

const EMAILS_BY_LABEL = {
  Goer: 'goer@example.org',
  Sender: 'sender@example.org',
  Both: 'both@example.org',
};

const createUnusedEmail = () => `new${Date.now()}@example.org`;

export function LoginTools() {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const [error, setError] = useState(null);

  function signInAs(email) {
    setError(null);
    dispatch(signInAsTestAccount(email)).catch(setError);
  }

  return (
    <section>
      <header>
        <h2>Test logins</h2>
        <small>{profile?.email ?? 'Signed out'}</small>
      </header>
      <div className="tools-row">
        {Object.entries(EMAILS_BY_LABEL).map(([label, email]) => (
          <button
            key={label}
            aria-pressed={email === profile?.email}
            onClick={() => signInAs(email)}
          >
            {label}
          </button>
        ))}
        <button onClick={() => signInAs(createUnusedEmail())}>
          New account
        </button>
      </div>
      <small>A goer shares stories; a sender reads and prays.</small>
      {error && <p role="alert">Sign-in failed: {error.message}</p>}
    </section>
  );
}
