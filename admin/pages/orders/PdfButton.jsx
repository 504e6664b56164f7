import { FileText } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvoicePdf } from '../../api/orders.js';
import { Button } from '../../components/controls.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { QueryContent } from '../../components/states.jsx';

function PdfFrame({ pdf, title }) {
  const frameRef = useRef(null);
  useEffect(() => {
    const url = URL.createObjectURL(pdf);
    frameRef.current.src = url;
    return () => URL.revokeObjectURL(url);
  }, [pdf]);
  return <iframe ref={frameRef} title={title} />;
}

function InvoicePdf({ invoiceId, title }) {
  return (
    <QueryContent query={useInvoicePdf(invoiceId)}>
      {(pdf) => <PdfFrame pdf={pdf} title={title} />}
    </QueryContent>
  );
}

/** A link cannot send the ID token that the PDF requires, so a dialog fetches and shows the file. */
export function PdfButton({ invoice, title }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="ghost" aria-label={`PDF: ${title}`} onClick={() => setIsOpen(true)}>
        <FileText aria-hidden />
        PDF
      </Button>
      <Dialog isOpen={isOpen} isWide title={title} onClose={() => setIsOpen(false)}>
        <InvoicePdf invoiceId={invoice.id} title={title} />
        <div className="actions end">
          <Button onClick={() => setIsOpen(false)}>{t('common:actions.close')}</Button>
        </div>
      </Dialog>
    </>
  );
}
