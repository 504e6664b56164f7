import { LogOut } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

import { useDocumentCount } from '../api/documents.js';
import { useSignOut } from '../api/session.js';
import { Brand } from './Brand.jsx';
import { IconButton } from './controls.jsx';

function SectionLink({ section: { name, Icon, openLists } }) {
  const { t } = useTranslation();
  const openCount = useDocumentCount(openLists);
  const title = t(`${name}.title`);
  return (
    <NavLink
      to={`/${name}`}
      aria-label={openCount > 0 ? t('openCount', { title, openCount }) : title}
    >
      <Icon aria-hidden />
      {title}
      {openCount > 0 && <span className="count">{openCount}</span>}
    </NavLink>
  );
}

export function Sidebar({ sections, admin }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <header className="sidebar">
      <Brand />
      <nav aria-label={t('name')}>
        {sections.map((section) => (
          <SectionLink key={section.name} section={section} />
        ))}
      </nav>
      <div className="account">
        <div>
          <strong>{admin.displayName}</strong>
          <p className="muted">{admin.email}</p>
        </div>
        <IconButton Icon={LogOut} label={t('signIn.signOut')} onClick={signOut} />
      </div>
    </header>
  );
}
