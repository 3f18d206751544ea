import { useEffect, useReducer, useState, type ReactElement } from 'react';
import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { emitWaitingEvent } from './emitWaitingEvent';

const BACKGROUND_DURATION_MS = 60_000;

export function DeviceControls({ device }: { device: FakeDeviceServices }): ReactElement {
  const { biometrics, clipboard, lifecycle, networkStatus, pushGateway } = device;
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  const [errorMessage, setErrorMessage] = useState('');

  useEffect(() => {
    const subscriptions = [
      biometrics.events.on('promptChange', forceRender),
      pushGateway.events.on('notificationChange', forceRender),
      lifecycle.onChange(forceRender),
      networkStatus.onChange(forceRender),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [biometrics, lifecycle, networkStatus, pushGateway]);

  const isInBackground = lifecycle.getPhase() !== 'active';

  function returnFromBackground(): void {
    lifecycle.advanceClock(BACKGROUND_DURATION_MS);
    lifecycle.setPhase('active');
  }

  function emitWaiting(): void {
    setErrorMessage('');
    emitWaitingEvent(device).catch((error: Error) => setErrorMessage(error.message));
  }

  return (
    <>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={!networkStatus.isConnected}
          onChange={event => networkStatus.setConnected(!event.target.checked)}
        />
      </label>
      <label>
        In the background
        <input
          type="checkbox"
          checked={isInBackground}
          onChange={event => lifecycle.setPhase(event.target.checked ? 'background' : 'active')}
        />
      </label>
      <button disabled={!isInBackground} onClick={returnFromBackground}>
        Return after 60 s
      </button>
      <button onClick={emitWaiting}>Emit a waiting event</button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <textarea
        aria-label="Clipboard"
        placeholder="The phone's clipboard"
        onFocus={event => (event.target.value = clipboard.text)}
        onChange={event => clipboard.setText(event.target.value)}
      />
      {biometrics.openPrompt && (
        <fieldset>
          <legend>{biometrics.openPrompt.title}</legend>
          <button onClick={() => biometrics.answerPrompt(true)}>Authenticate</button>
          <button onClick={() => biometrics.answerPrompt(false)}>Cancel</button>
        </fieldset>
      )}
      {pushGateway.notifications.map(({ title, body, target }, index) => (
        <button
          key={index}
          className="notification"
          onClick={() => {
            lifecycle.setPhase('active');
            pushGateway.emitWaiting(target);
          }}
        >
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </>
  );
}
