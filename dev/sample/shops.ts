import type { DayHours } from '@aprumo/domain/schedule/hours';
import { sevenDayHours } from './hours';
import { testLogins } from './logins';
import {
  grooming,
  haircut,
  shave,
  tools,
  type Scene,
  type palettes,
} from './pictures/scenes';

export interface SamplePerson {
  name: string;
  email?: string;
}

export interface SampleShop {
  name: string;
  address: string;
  district: string;
  cityId: number;
  pin: [lat: number, lng: number];
  description: string;
  /** None: a shop that has no photos yet. */
  look?: keyof typeof palettes;
  /** Defaults to `sixDayHours`. */
  hours?: DayHours[];
  /** In reais; the other prices follow from it. */
  haircut: number;
  /** The owner first. */
  team: [SamplePerson, ...SamplePerson[]];
}

const SAO_PAULO = 3550308;
const RIO = 3304557;
const BELO_HORIZONTE = 3106200;
const MANAUS = 1302603;

export const premiumShop: SampleShop = {
  name: 'Navalha São Jorge',
  address: 'Rua Augusta, 1240',
  district: 'Consolação',
  cityId: SAO_PAULO,
  pin: [-23.5541, -46.6559],
  description:
    'Barbearia de bairro desde 2009. Corte na tesoura, barba com toalha quente e café passado na hora.',
  look: 'brick',
  hours: sevenDayHours,
  haircut: 55,
  team: [
    { name: 'Jorge Almeida', email: testLogins.premiumOwner.identifier },
    { name: 'Rafael Souza', email: testLogins.premiumBarber.identifier },
    { name: 'Diego Nunes' },
    { name: 'Camila Prado' },
  ],
};

export const freeShop: SampleShop = {
  name: 'Barbearia Vila Madá',
  address: 'Rua Harmonia, 315',
  district: 'Vila Madalena',
  cityId: SAO_PAULO,
  pin: [-23.5553, -46.6886],
  description: 'Degradê, cachos e barba, sem pressa e com música boa.',
  look: 'forest',
  hours: sevenDayHours,
  haircut: 50,
  team: [
    { name: 'Marina Duarte', email: testLogins.freeOwner.identifier },
    { name: 'Tiago Ramos', email: testLogins.freeBarber.identifier },
    { name: 'Caio Martins' },
  ],
};

export const otherShops: SampleShop[] = [
  {
    name: 'Seu Bento',
    address: 'Rua da Mooca, 2180',
    district: 'Mooca',
    cityId: SAO_PAULO,
    pin: [-23.5574, -46.6043],
    description: 'Três gerações cortando o cabelo da Mooca.',
    look: 'navy',
    haircut: 45,
    team: [{ name: 'Bento Ferraz' }, { name: 'Enzo Ferraz' }],
  },
  {
    name: 'Corte Fino Liberdade',
    address: 'Rua Galvão Bueno, 410',
    district: 'Liberdade',
    cityId: SAO_PAULO,
    pin: [-23.5588, -46.6349],
    description: 'A dois minutos do metrô. Ideal para a hora do almoço.',
    look: 'sand',
    haircut: 40,
    team: [{ name: 'Paulo Sato' }, { name: 'Igor Lima' }],
  },
  {
    name: 'Dom Bigode',
    address: 'Rua Domingos de Morais, 980',
    district: 'Vila Mariana',
    cityId: SAO_PAULO,
    pin: [-23.5849, -46.6378],
    description: 'Especialistas em barba e bigode.',
    look: 'wine',
    haircut: 60,
    team: [{ name: 'Álvaro Pires' }, { name: 'Nando Queiroz' }],
  },
  {
    name: 'Barbearia do Zeca',
    address: 'Rua Voluntários da Pátria, 1730',
    district: 'Santana',
    cityId: SAO_PAULO,
    pin: [-23.5046, -46.6265],
    description: '',
    haircut: 30,
    team: [{ name: 'Zeca Oliveira' }],
  },
  {
    name: 'Maré Alta Barber Shop',
    address: 'Rua Voluntários da Pátria, 88',
    district: 'Botafogo',
    cityId: RIO,
    pin: [-22.9514, -43.1846],
    description: 'Corte e barba antes ou depois da praia.',
    look: 'sand',
    haircut: 55,
    team: [{ name: 'Léo Barcellos' }, { name: 'Yuri Matos' }],
  },
  {
    name: 'Tesoura da Lapa',
    address: 'Av. Mem de Sá, 140',
    district: 'Lapa',
    cityId: RIO,
    pin: [-22.9127, -43.1848],
    description: 'Num sobrado de 1920, ao lado dos Arcos.',
    look: 'slate',
    haircut: 40,
    team: [{ name: 'Wilson Paiva' }],
  },
  {
    name: 'Uai Barbearia',
    address: 'Rua Pernambuco, 1050',
    district: 'Savassi',
    cityId: BELO_HORIZONTE,
    pin: [-19.9361, -43.9349],
    description: 'Corte, barba e pão de queijo.',
    look: 'forest',
    haircut: 45,
    team: [{ name: 'Geraldo Teixeira' }, { name: 'Davi Rocha' }],
  },
  {
    name: 'Trem Bão Cortes',
    address: 'Rua Mármore, 260',
    district: 'Santa Tereza',
    cityId: BELO_HORIZONTE,
    pin: [-19.9153, -43.9149],
    description: 'Atendemos crianças com toda a paciência.',
    look: 'navy',
    haircut: 35,
    team: [{ name: 'Sílvia Campos' }],
  },
  {
    name: 'Rio Negro Barbearia',
    address: 'Av. Eduardo Ribeiro, 640',
    district: 'Centro',
    cityId: MANAUS,
    pin: [-3.1318, -60.0243],
    description: 'Ar-condicionado forte e navalha afiada, perto do Teatro.',
    look: 'slate',
    haircut: 40,
    team: [{ name: 'Raimundo Melo' }, { name: 'Kauê Farias' }],
  },
  {
    name: 'Régua Máxima',
    address: 'Av. Djalma Batista, 1500',
    district: 'Chapada',
    cityId: MANAUS,
    pin: [-3.0996, -60.0247],
    description: 'Degradê, risco e desenho.',
    look: 'wine',
    haircut: 35,
    team: [{ name: 'Jefferson Cruz' }],
  },
];

/** `share` is the price as a part of the haircut's. */
export const menu: {
  name: string;
  share: number;
  durationMin: number;
  scene?: Scene;
}[] = [
  { name: 'Corte', share: 1, durationMin: 30, scene: haircut },
  { name: 'Barba', share: 0.7, durationMin: 30, scene: shave },
  { name: 'Corte e barba', share: 1.55, durationMin: 60, scene: tools },
  { name: 'Degradê navalhado', share: 1.2, durationMin: 45, scene: grooming },
  { name: 'Sobrancelha', share: 0.35, durationMin: 15 },
];
