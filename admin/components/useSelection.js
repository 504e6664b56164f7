import { useLocation, useNavigate, useParams } from 'react-router';

import { idSchema } from '../../src/domain/fields.js';

/** The selected row is the route's `id`. Changing it keeps the list's search parameters. */
export function useSelection() {
  const { id } = useParams();
  const { pathname, search } = useLocation();
  const navigate = useNavigate();
  const sectionPath = `/${pathname.split('/')[1]}`;
  return {
    selectedId: idSchema.safeParse(id).data ?? null,
    getRowPath: (rowId) => `${sectionPath}/${rowId}${search}`,
    clearSelection: () => navigate(`${sectionPath}${search}`),
  };
}
