import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '../../components/index.js';

// Each key is a field of the preview. Its row shows while the value is positive.
const SETTLEMENT_ICONS = {
  refundedTicketCount: Ticket,
  forfeitedTicketCount: Ticket,
  refundedPassCount: Layers,
  forfeitedVisitCount: Layers,
  waitlistCount: Hourglass,
  sessionCount: CalendarX,
  soldPassCount: Layers,
  refundedBookingCount: DoorOpen,
  forfeitedBookingCount: DoorOpen,
  soldBookingCount: CalendarX,
  roomCount: DoorOpen,
  refundCents: Undo,
  finalBalanceCents: Wallet,
};

const DATA_ICONS = { profile: UserX, messages: MessageCircle, invoices: Receipt };

export function DeletionConsequences({ preview }) {
  const { t } = useTranslation('account');
  const settlementNames = Object.keys(SETTLEMENT_ICONS).filter((name) => preview[name] > 0);

  return (
    <>
      {settlementNames.length > 0 ? (
        <Section title={t('deletion.settlementTitle')}>
          {settlementNames.map((name) => (
            <ListRow
              key={name}
              icon={SETTLEMENT_ICONS[name]}
              title={t(`deletion.settlement.${name}.title`, { count: preview[name] })}
              subtitle={t(`deletion.settlement.${name}.subtitle`)}
            />
          ))}
        </Section>
      ) : null}
      <Section title={t('data')}>
        {Object.entries(DATA_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deletion.data.${name}.title`)}
            subtitle={t(`deletion.data.${name}.subtitle`)}
          />
        ))}
      </Section>
    </>
  );
}
