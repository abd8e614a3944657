import type { Vocabulary } from './vocabulary.ts';

export const TRANSPORT_VOCABULARY: Vocabulary = {
  concrete: {
    'automobile seat':
      'car, park car, drive, parking lot, parking, car ride, road trip, car wash, van, carpool, traffic',
    seat: 'car seat, seat belt, seatbelt, buckle, booster seat',
    'bus seat': 'bus, bus driver, ride bus, city bus',
    'bus-stop': 'my stop',
    'airplane seat': 'airplane, plane, flight, fly, jet',
    'airplane-departure': 'airport, takeoff, runway, plane take off',
    'airplane-arrival': 'landing, plane land, we land',
    fly: 'a fly',
    luggage: 'suitcase, baggage',
    metro: 'subway',
    station: 'train station, platform',
    'bicycle person-biking': 'bike, tricycle, pedal, training wheels',
    'kick-scooter': 'scooter',
    'sailboat ferry': 'boat, sail',
    'passenger-ship': 'cruise',
    taxi: 'cab, uber',
    ticket: 'boarding pass, bus pass, fare',
    'identification-card': 'passport, id card, library card, badge',
    'children-crossing vertical-traffic-light': 'crosswalk, cross street, cross road, crossing guard',
    'vertical-traffic-light': 'traffic light, stoplight, red light, green light, walk signal, walk sign',
    motorway: 'road, street, highway, curb',
    'world-map': 'map, route',
    'fuel-pump': 'gas station',
    'police-car-light': 'siren, flashing light',
    elevator: 'escalator',
  },
  action: {
    'eyes left-right-arrow': 'look both ways, look left',
    'person-walking footprints': 'walk, sidewalk, walking feet',
    'luggage world-map': 'travel, trip, journey',
  },
  ambiguous: {
    'backpack luggage package': 'pack',
    'automobile bus taxi train': 'driver',
    'automobile bus bicycle horse train ferris-wheel airplane elevator': 'ride',
    'chair seat': 'sit, sit down, seat',
  },
  generic: {
    'person-standing': 'stand',
    footprints: 'stairs, upstairs, downstairs',
    door: 'leave, arrive',
  },
};
