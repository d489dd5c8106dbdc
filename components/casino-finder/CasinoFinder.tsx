import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { groupByClass, searchShips } from '@/lib/domain/casinos';
import { formatShipClass } from '@/lib/domain/catalog';
import { groupCruises } from '@/lib/domain/cruises/cruises';
import { useRecords } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

import { CasinoCard } from './CasinoCard';
import { CasinoRow } from './CasinoRow';
import { useCasinoShips } from './use-casino-ships';

/** Features `shipId`, else the ship of the active or next cruise. */
export function CasinoFinder({ shipId }: { shipId?: string }): ReactNode {
  const ships = useCasinoShips();
  const cruises = useRecords((records) => records.cruises);
  const { active, upcoming } = groupCruises(cruises, useToday());
  const [query, setQuery] = useState('');

  const featuredId = shipId ?? (active[0] ?? upcoming[0])?.shipId;
  const featuredShip = ships.find(({ id }) => id === featuredId);
  const groups = groupByClass(searchShips(ships, query));

  return (
    <Screen title="Casino finder" subtitle="Works without a connection">
      <SearchField
        label="Search ships"
        placeholder="Ship or class"
        value={query}
        onChangeText={setQuery}
      />
      {featuredShip && query === '' && <CasinoCard ship={featuredShip} />}
      {groups.map(({ shipClass, ships: classShips }) => (
        <Section key={shipClass} title={formatShipClass(shipClass)}>
          <ListGroup>
            {classShips.map((ship) => (
              <CasinoRow key={ship.id} ship={ship} />
            ))}
          </ListGroup>
        </Section>
      ))}
      {groups.length === 0 ? (
        <EmptyState
          icon="search"
          title="No ship matches"
          message="Try one word of its name, such as Wonder."
          action={{ label: 'Show all ships', onPress: () => setQuery('') }}
        />
      ) : (
        <Text variant="detail" color={colors.textMuted} isCentered>
          Refits can move a casino. Check an approximate location against the deck plan on board.
        </Text>
      )}
    </Screen>
  );
}
