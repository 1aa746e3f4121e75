import type { Country } from '../../src/types';

const ENGLISH = {
  music: [
    'Bass through the ceiling, even with earplugs in.',
    'Texted "please turn it down", no reply.',
  ],
  voices: ['Shouting on the balcony, at least three people.', 'Guests calling out on the stairs.'],
  footsteps: ['Boots on a bare floor, back and forth.', 'The ceiling light rattled.'],
  banging: ['Sounded like weights being dropped.', 'Doors slammed again and again.'],
  dog: ['Dog left alone on the balcony.', 'Barking at every passer-by.'],
  spoke: 'Said they would keep it down',
  called: 'An officer came at 01:30',
};

/** What each country's sample resident types. */
export const NOTES: Record<Country, typeof ENGLISH> = {
  AU: ENGLISH,
  GB: ENGLISH,
  US: ENGLISH,
  CA: {
    music: [
      'Des basses à travers le plafond, même avec des bouchons.',
      'Texto resté sans réponse.',
    ],
    voices: ['Des cris sur le balcon, au moins trois personnes.', 'Des invités dans l’escalier.'],
    footsteps: ['Des bottes sur un plancher nu.', 'Le plafonnier vibrait.'],
    banging: ['Comme des haltères qui tombent.', 'Des portes claquées sans arrêt.'],
    dog: ['Chien laissé seul sur le balcon.', 'Il aboie à chaque passant.'],
    spoke: 'Ils ont promis de baisser le son',
    called: 'Un agent est venu à 1 h 30',
  },
  DE: {
    music: ['Bässe durch die Decke, trotz Ohrstöpseln.', 'Geklingelt, niemand hat geöffnet.'],
    voices: ['Rufe auf dem Balkon, mindestens drei Personen.', 'Gäste grölen im Treppenhaus.'],
    footsteps: ['Stiefel auf Dielen, hin und her.', 'Die Deckenlampe klirrte.'],
    banging: ['Klang nach fallenden Hanteln.', 'Immer wieder knallende Türen.'],
    dog: ['Hund allein auf dem Balkon.', 'Bellt jeden Passanten an.'],
    spoke: 'Sie wollten leiser sein',
    called: 'Eine Streife kam um 01:30 Uhr',
  },
  PL: {
    music: ['Basy przez sufit, mimo zatyczek do uszu.', 'Pukałam, nikt nie otworzył.'],
    voices: ['Krzyki na balkonie, co najmniej trzy osoby.', 'Goście hałasują na klatce.'],
    footsteps: ['Ciężkie buty na gołej podłodze.', 'Lampa pod sufitem drżała.'],
    banging: ['Jakby ktoś rzucał ciężarkami.', 'Ciągłe trzaskanie drzwiami.'],
    dog: ['Pies zostawiony sam na balkonie.', 'Szczeka na każdego przechodnia.'],
    spoke: 'Obiecali, że będzie ciszej',
    called: 'Patrol przyjechał o 01:30',
  },
};
