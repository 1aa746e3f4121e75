import { EFFECTS, ROOMS } from '../../components/incidents';
import { Chip, Field, Row } from '../../components/ui';
import { roomChoice } from '../../domain/diary/account';
import { idsOf } from '../../domain/lists/ids';
import { useQuery } from '../../hooks';
import type { Account, Effect, Room } from '../../types';
import type { AccountProps } from './accountProps';
import { WitnessFields } from './WitnessFields';

/** Offers the last room and witness, where none has been given. */
function AsLastTime({ holders, onChange }: AccountProps) {
  const last = useQuery(database => database.incidents.lastAccount(), []);
  const room = (holders.every(holder => !holder.room) && last.room) || undefined;
  const witness = (holders.every(holder => !holder.witness) && last.witness) || undefined;
  const offer = [room && ROOMS[room], witness].filter(Boolean).join(', ');

  return (
    offer !== '' && (
      <Row>
        <Chip
          dashed
          icon="clock-rotate-left"
          label={`As last time: ${offer}`}
          onPress={() => onChange(idsOf(holders), { room, witness })}
        />
      </Row>
    )
  );
}

/** The effect, room and witness of some noise. A dashed chip was said of only a part of it. */
export function AccountFields({ holders, onChange }: AccountProps) {
  const ids = idsOf(holders);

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
      <AsLastTime holders={holders} onChange={onChange} />
      <Field label="Where did you hear it?">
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
      </Field>
      <WitnessFields holders={holders} onChange={onChange} />
    </>
  );
}
