import { EMPTY_REQUIREMENT_FILTERS } from '@barsati/domain';
import { useMemo, useState, type ReactElement } from 'react';

import { MatchInvitation } from '../../components/people/MatchInvitation';
import { Screen } from '../../components/ui';
import { useCurrentSearch } from '../../hooks/searchCriteria';
import { countActiveFilters } from './countActiveFilters';
import { FlatmateFilters } from './FlatmateFilters';
import { FlatmatesHeader } from './FlatmatesHeader';
import { NoFlatmates } from './NoFlatmates';
import { RequirementList } from './RequirementList';

export function FlatmatesScreen(): ReactElement {
  const { center, radiusKm } = useCurrentSearch();
  const [filters, setFilters] = useState(EMPTY_REQUIREMENT_FILTERS);
  const search = useMemo(() => ({ center, radiusKm, filters }), [center, radiusKm, filters]);

  return (
    <Screen header={<FlatmatesHeader center={center} />}>
      <FlatmateFilters filters={filters} onChange={setFilters} />
      <RequirementList
        search={search}
        header={<MatchInvitation className="mb-3" />}
        emptyState={
          <NoFlatmates
            hasFilters={countActiveFilters(filters) > 0}
            onClearFilters={() => setFilters(EMPTY_REQUIREMENT_FILTERS)}
          />
        }
      />
    </Screen>
  );
}
