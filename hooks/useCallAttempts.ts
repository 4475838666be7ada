import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import type { DialButtonProps } from '../components/DialButton';
import { useAnnouncement } from '../components/reveal';
import { useDevice } from '../contexts/DeviceContext';
import { nextToTry } from '../model/contactList';
import { howToDial } from '../model/dialling';
import type { CallLog, CallOutcome, TrustedContact } from '../model/records';
import { finishCall, recordCall } from '../store/history';
import { useAppDispatch } from '../store/hooks';
import { visitChanged } from '../store/slices';

/** A second tap this soon is a tremor, not a second call. */
const SETTLE_MS = 2000;

interface CallAttempts {
  buttonFor(contact: TrustedContact): DialButtonProps;
  everyoneTried: boolean;
  finish(outcome: CallOutcome | null): void;
}

/** One visit to Call Mode: who was dialled, who is next, and its CallLog. Nothing here waits for storage. */
export function useCallAttempts(contacts: TrustedContact[]): CallAttempts {
  const { phone } = useDevice();
  const dispatch = useAppDispatch();
  const [region] = useState(phone.region);
  const log = useRef<CallLog>({ id: nanoid(), openedAt: new Date().toISOString(), outcome: null, contactDialledId: null });
  const lastDial = useRef({ id: '', at: 0 });
  const [attempts, setAttempts] = useState<Record<string, 'tried' | 'failed'>>({});
  const [settled, setSettled] = useState<typeof attempts>();
  const next = nextToTry(contacts, Object.keys(attempts));
  const hasFailed = attempts[lastDial.current.id] === 'failed';

  useEffect(() => {
    void dispatch(recordCall(log.current));
    dispatch(visitChanged({ inCallMode: true }));
    const letSleep = phone.stayAwake();
    return () => {
      letSleep();
      dispatch(visitChanged({ inCallMode: false }));
    };
  }, [dispatch, phone]);

  // The next person scrolls into view only once the finger has surely lifted.
  useEffect(() => {
    if (Object.keys(attempts).length === 0) return;
    const timer = setTimeout(() => setSettled(attempts), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [attempts]);

  useAnnouncement(hasFailed ? 'The call did not start.' : next && `No answer? Try ${next.name} next.`);

  function dial({ id }: TrustedContact, digits: string): void {
    if (lastDial.current.id === id && Math.abs(Date.now() - lastDial.current.at) < SETTLE_MS) return;
    lastDial.current = { id, at: Date.now() };
    phone.dial(digits).catch(() => setAttempts((current) => ({ ...current, [id]: 'failed' })));
    setAttempts((current) => ({ ...current, [id]: 'tried' }));
    log.current = { ...log.current, contactDialledId: id };
    void dispatch(recordCall(log.current));
  }

  return {
    everyoneTried: contacts.length > 0 && contacts.every(({ id }) => attempts[id] === 'tried'),
    finish: (outcome) => void dispatch(finishCall({ ...log.current, outcome })),
    buttonFor(contact) {
      const { dialled, shown } = howToDial(contact, region);
      const untried = contact.priority === 1 ? 'first' : 'waiting';
      return {
        name: contact.name,
        relationship: contact.relationship,
        digits: shown,
        status: attempts[contact.id] ?? (contact === next ? 'next' : untried),
        revealOn: contact === next && !hasFailed && settled === attempts && settled,
        onPress: () => dial(contact, dialled),
      };
    },
  };
}
