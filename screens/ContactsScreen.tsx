import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ContactList } from '../components/ContactList';
import { EmptyState } from '../components/EmptyState';
import { NOT_SAVED, Notice } from '../components/Notice';
import { useAnnouncement } from '../components/reveal';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { useAfterFirstFrame } from '../hooks/useAfterFirstFrame';
import { LIST_IS_FULL, shouldSuggestBank } from '../model/contactList';
import { LIMITS, type TrustedContact } from '../model/records';
import { moveContact } from '../store/contacts';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectContacts } from '../store/selectors';

export function ContactsScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const contacts = useAppSelector(selectContacts);
  const scrollRef = useRef<ScrollView>(null);
  const [lastMove, setLastMove] = useState<{ saved: boolean; news: string }>();
  const isDrawn = useAfterFirstFrame();
  const isFull = contacts.length >= LIMITS.contacts;
  useAnnouncement(lastMove?.saved && lastMove.news);

  const edit = useCallback((id: string): void => navigation.navigate('Contact', { id }), [navigation]);
  const move = useCallback(
    async ({ id, name, priority }: TrustedContact, places: number): Promise<boolean> => {
      const saved = await dispatch(moveContact(id, places));
      setLastMove({ saved, news: `${name} is now number ${priority + places}` });
      return saved;
    },
    [dispatch]
  );

  const addButton = <Button label="Add contact" icon="person-add-outline" onPress={() => navigation.navigate('Contact')} />;

  return (
    <Screen title="Contacts" inTabs scrollRef={scrollRef}>
      {contacts.length === 0 ? (
        <EmptyState icon="people-outline" title="No contacts yet" hint="Add someone you can call back on a number you already know.">
          {addButton}
        </EmptyState>
      ) : (
        <>
          {isFull ? <Notice tone="accent" text={LIST_IS_FULL} /> : addButton}
          {lastMove?.saved === false && <Notice key={lastMove.news} kind="answer" {...NOT_SAVED} />}
          <Section>
            {contacts.length > 1 && <AppText tone="muted">Put the person most likely to answer at the top.</AppText>}
            <ContactList isDrawn={isDrawn} contacts={contacts} onEdit={edit} onMove={move} scrollRef={scrollRef} />
          </Section>
          {!isFull && shouldSuggestBank(contacts) && (
            <Notice tone="accent" icon="card-outline" text="Add your bank too. Copy the number from the back of your card.">
              <Button label="Add your bank" look="plain" onPress={() => navigation.navigate('Contact', { isBank: true })} />
            </Notice>
          )}
        </>
      )}
    </Screen>
  );
}
