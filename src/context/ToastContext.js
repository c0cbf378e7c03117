import { createContext, use, useCallback, useEffect, useState } from 'react';
import { Toast } from '../components/ui/Toast';

const SHOWN_MS = 8000;
const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const show = useCallback((message) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast message={toast.message} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

/** The function that shows a message for a few seconds, or until it is dismissed. */
export const useToast = () => use(ToastContext);
