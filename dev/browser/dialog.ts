const STYLE_SHEET = `
  .stand-in { box-sizing: border-box; width: min(320px, 86vw); padding: 24px 24px 12px;
    border: 0; border-radius: 24px; background: light-dark(#fff, #26302a); color: light-dark(#17211b, #eef2ec);
    font: 15px/1.4 Inter_400Regular, system-ui, sans-serif; overflow-wrap: anywhere; outline: 0; }
  .stand-in::backdrop { background: rgb(0 0 0 / 50%); }
  .stand-in h2 { margin: 0 0 12px; font-size: 19px; line-height: 1.3; }
  .stand-in p { margin: 0; white-space: pre-line; color: light-dark(#535e56, #a9b5ac); }
  .stand-in input { box-sizing: border-box; width: 100%; padding: 12px; border: 1px solid #8a948c;
    border-radius: 14px; background: none; color: inherit; font: inherit; font-size: 17px; }
  .stand-in footer { display: flex; flex-wrap: wrap; justify-content: flex-end; margin: 12px -12px 0; }
  .stand-in button { min-height: 48px; padding: 0 12px; border: 0; background: none; cursor: pointer;
    color: light-dark(#0f4d35, #cdeb8b); font: inherit; font-weight: 600; }
  .stand-in button.destructive { color: light-dark(#b3261e, #ffb4ab); }
`;

export interface DialogOptions {
  role: 'dialog' | 'alertdialog';
  title: string;
  content: HTMLElement;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
  children: Node[] = [],
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

/** Shows a modal `<dialog>` above the app, as a system dialog is. Resolves to whether it was confirmed. */
export function showDialog(options: DialogOptions): Promise<boolean> {
  const buttons = [
    createElement('button', { textContent: options.cancelLabel, formNoValidate: true }),
    createElement('button', {
      textContent: options.confirmLabel,
      value: 'confirm',
      className: options.isDestructive ? 'destructive' : '',
    }),
  ];
  const dialog = createElement(
    'dialog',
    { className: 'stand-in', role: options.role, ariaLabel: options.title },
    [
      createElement('style', { textContent: STYLE_SHEET }),
      createElement('form', { method: 'dialog' }, [
        createElement('h2', { textContent: options.title }),
        options.content,
        createElement('footer', {}, buttons),
      ]),
    ],
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    });
  });
}
