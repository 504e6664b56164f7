import { useEffect, useMemo, useRef, useState } from 'react';

import { callOperation, isConnectionError, useFirebase } from '../../api/index.js';
import { decideScan, indexTickets } from '../../domain/checkIn.js';
import { useServices } from '../../services/ServicesProvider.js';
import { createScanFilter } from './createScanFilter.js';
import { SCAN_OUTCOMES } from './scanOutcomes.js';

const VERIFICATION_TIMEOUT_MS = 8000;
const ACCEPTED_RESULT_MS = 3000;

async function verifyOnServer(functions, input) {
  try {
    return await callOperation(functions, 'verifyTicket', input, {
      timeoutMs: VERIFICATION_TIMEOUT_MS,
    });
  } catch (error) {
    return { outcome: isConnectionError(error) ? 'unverified' : 'verification-failed' };
  }
}

/** `result` is `{ outcome, ticket }` or null. A refusal stays until dismissed or the next scan. */
export function useScanner(session, { tickets, checkInTicket }) {
  const { functions } = useFirebase();
  const { haptics } = useServices();
  const [result, setResult] = useState(null);
  const [isNewScan] = useState(createScanFilter);
  const verifyingTextRef = useRef(null);
  const ticketsById = useMemo(() => indexTickets(tickets), [tickets]);

  useEffect(() => {
    if (result?.outcome !== 'accepted') return undefined;
    const timerId = setTimeout(() => setResult(null), ACCEPTED_RESULT_MS);
    return () => clearTimeout(timerId);
  }, [result]);

  function applyDecision(decision) {
    if (decision.outcome === 'accepted') checkInTicket(decision.ticket, 'scanned');
    haptics[SCAN_OUTCOMES[decision.outcome].haptic]();
    setResult(decision);
  }

  async function verifyUnlistedCode(text) {
    verifyingTextRef.current = text;
    setResult({ outcome: 'verifying' });
    const decision = await verifyOnServer(functions, { sessionId: session.id, qrToken: text });
    verifyingTextRef.current = null;
    applyDecision(decision);
  }

  function handleScan(text) {
    const verifyingText = verifyingTextRef.current;
    // Another code bypasses the filter during a verification, so that it counts as new afterwards.
    if (verifyingText !== null && text !== verifyingText) return;
    if (!isNewScan(text, Date.now()) || verifyingText !== null) return;

    const decision = decideScan({ text, session, ticketsById, now: new Date() });
    if (decision.outcome === 'unlisted') verifyUnlistedCode(text);
    else applyDecision(decision);
  }

  return { result, handleScan, dismissResult: () => setResult(null) };
}
