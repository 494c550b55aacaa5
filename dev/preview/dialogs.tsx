// The system's question box, drawn in the page.

import { createRoot } from 'react-dom/client';
import type { Dialogs } from '../../packages/mobile/src/device/dialogs';

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, destructive }) =>
    new Promise(resolve => {
      const holder = document.body.appendChild(document.createElement('div'));
      const root = createRoot(holder);

      function answer(confirmed: boolean) {
        root.unmount();
        holder.remove();
        resolve(confirmed);
      }

      root.render(
        <dialog
          ref={dialog => dialog?.showModal()}
          role="alertdialog"
          aria-label={title}
          onClose={() => answer(false)}
        >
          <h2>{title}</h2>
          <p>{message}</p>
          <div>
            <button onClick={() => answer(false)}>{cancelLabel}</button>
            <button
              className={destructive ? 'destructive' : undefined}
              onClick={() => answer(true)}
            >
              {confirmLabel}
            </button>
          </div>
        </dialog>
      );
    }),
};
