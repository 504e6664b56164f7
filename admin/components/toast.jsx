import { useEffect } from 'react';
import { create } from 'zustand';

const TOAST_DURATION_MS = 6000;

const useToastStore = create(() => ({ toast: null }));

export function showToast(message) {
  useToastStore.setState({ toast: { message } });
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    const timerId = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast]);
  return (
    <div className="toast-host" role="status">
      {toast && <p className="toast">{toast.message}</p>}
    </div>
  );
}
