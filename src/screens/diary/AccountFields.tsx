import { View } from 'react-native';
import { EFFECTS, ROOMS } from '../../components/incidents';
import { Chip, Field, Row } from '../../components/ui';
import { roomChoice } from '../../domain/diary/account';
import { idsOf } from '../../domain/diary/incidents';
import { useQuery } from '../../hooks';
import type { Account, Effect, Room } from '../../types';
import type { AccountProps } from './accountProps';
import { WitnessFields } from './WitnessFields';

/** The effect, room and witness of some noise. A dashed chip was said of only a part of it. */
export function AccountFields({ holders, onChange }: AccountProps) {
  const ids = idsOf(holders);
  const isUnplaced = holders.every(({ room, witness }) => !room && !witness);
  const last = useQuery(database => isUnplaced && database.incidents.lastAccount(), [isUnplaced]);
  const offer = last && [last.room && ROOMS[last.room], last.witness].filter(Boolean).join(', ');

  function lookOf(label: string, isSaid: (account: Account) => boolean) {
    const chosen = holders.every(isSaid);
    const dashed = !chosen && holders.some(isSaid);
    return { chosen, dashed, label: dashed ? `${label}, in part` : label };
  }

  function chooseRoom(room: Room) {
    const choice = roomChoice(holders, room);
    onChange(idsOf(choice.holders), { room: choice.room });
  }

  return (
    <>
      <Row wrap role="group" aria-label="Effect">
        {(Object.keys(EFFECTS) as Effect[]).map(effect => {
          const look = lookOf(EFFECTS[effect], ({ effects }) => effects.includes(effect));
          const change = look.chosen ? { dropEffect: effect } : { addEffect: effect };
          return (
            <Chip key={effect} role="checkbox" {...look} onPress={() => onChange(ids, change)} />
          );
        })}
      </Row>
      <Field label="Where did you hear it?">
        <View>
          <Row wrap role="radiogroup" aria-label="Room">
            {(Object.keys(ROOMS) as Room[]).map(room => (
              <Chip
                key={room}
                role="radio"
                {...lookOf(ROOMS[room], account => account.room === room)}
                onPress={() => chooseRoom(room)}
              />
            ))}
          </Row>
          {!!offer && (
            <Row>
              <Chip
                dashed
                icon="clock-rotate-left"
                label={`As last time: ${offer}`}
                onPress={() => onChange(ids, last)}
              />
            </Row>
          )}
        </View>
      </Field>
      <WitnessFields holders={holders} onChange={onChange} />
    </>
  );
}
