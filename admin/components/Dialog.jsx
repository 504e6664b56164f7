import { useEffect, useId, useRef } from 'react';

/** A native modal dialog, which traps the focus and restores it. `children` exist while it is open. */
export function Dialog({ isOpen, isLocked = false, isWide = false, title, onClose, children }) {
  const dialogRef = useRef(null);
  const titleId = useId();

  useEffect(() => {
    if (isOpen) dialogRef.current.showModal();
    else dialogRef.current.close();
  }, [isOpen]);

  return (
    <dialog
      ref={dialogRef}
      className={isWide ? 'wide' : undefined}
      aria-labelledby={titleId}
      onCancel={(event) => isLocked && event.preventDefault()}
      onClose={onClose}
    >
      {isOpen && (
        <div className="stack">
          <h2 id={titleId}>{title}</h2>
          {children}
        </div>
      )}
    </dialog>
  );
}
