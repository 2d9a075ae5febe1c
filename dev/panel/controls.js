import { useState } from 'react';
import { useStore } from 'zustand';

export function Section({ title, errorText, children }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {errorText && <p role="alert">{errorText}</p>}
    </section>
  );
}

/** A select bound to `device[field]`. `options` maps each visible text to its value. */
export function DeviceSelect({ device, field, label, options }) {
  const value = useStore(device, (state) => state[field]);
  const selectedText = Object.keys(options).find((text) => options[text] === value);
  return (
    <label>
      {label}
      <select
        value={selectedText}
        onChange={(event) => device.setState({ [field]: options[event.target.value] })}
      >
        {Object.keys(options).map((text) => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </label>
  );
}

/** Runs async panel actions and keeps the message of the last failure. */
export function useActionRunner() {
  const [errorText, setErrorText] = useState(null);
  async function runAction(action) {
    setErrorText(null);
    try {
      await action();
    } catch (error) {
      setErrorText(error.message);
    }
  }
  return { runAction, errorText };
}
