import {parseTable} from './variants.mjs';

const OPENING_HOURS = {
  flagship: 'Mon-Fri 06:30-18:00|Sat 07:30-13:00|Sun 09:00-13:00',
  early: 'Mon-Fri 07:00-17:00|Sat 08:00-12:00',
  standard: 'Mon-Fri 07:30-17:00|Sat 08:00-12:00',
  late: 'Mon-Fri 07:00-19:00|Sat 08:00-16:00|Sun 10:00-16:00',
  weekdays: 'Mon-Thu 07:30-17:00|Fri 07:30-16:00',
};

// Streets are invented, and phone numbers are from Ofcom's ranges reserved for drama.
export const STORES = parseTable(`
  code | name          | address                                   | town         | postcode | phone         | lat     | lng     | hours
  LDS  | Leeds Central | Unit 4, Foundry Way                       | Leeds        | LS10 1AB | 0113 496 0142 | 53.7869 | -1.5382 | flagship
  BFD  | Bradford      | Unit 9, Woolcomber Trade Park, Canal Side | Bradford     | BD1 4SJ  | 0113 496 0277 | 53.8024 | -1.7507 | standard
  WKF  | Wakefield     | 2 Navigation Court                        | Wakefield    | WF1 5PE  | 0113 496 0318 | 53.6742 | -1.4901 | early
  HGT  | Harrogate     | Unit 1, Stray View Business Park          | Harrogate    | HG1 4PT  | 01632 960431  | 53.9968 | -1.5136 | weekdays
  HUD  | Huddersfield  | Unit 12, Dyehouse Trade Centre            | Huddersfield | HD1 6PG  | 01632 960508  | 53.6561 | -1.7702 | standard
  HFX  | Halifax       | 18 Carding Mill Road                      | Halifax      | HX1 5ED  | 01632 960664  | 53.7243 | -1.8718 | weekdays
  YRK  | York          | Unit 6, Ouse Bank Trade Park              | York         | YO30 4XF | 01632 960725  | 53.9861 | -1.0987 | early
  SHF  | Sheffield     | Unit 3, Crucible Works, Cutlers Row       | Sheffield    | S9 3QS   | 0114 496 0890 | 53.3925 | -1.4312 | late
  DON  | Doncaster     | Unit 7, Locomotive Way                    | Doncaster    | DN2 4LT  | 0114 496 0953 | 53.5381 | -1.1094 | standard
  HUL  | Hull          | 41 Trawler Road                           | Hull         | HU3 4AE  | 01632 960186  | 53.7318 | -0.3677 | early
  MAN  | Manchester    | Unit 15, Cottonfield Industrial Estate    | Manchester   | M12 6JH  | 0161 496 0209 | 53.4732 | -2.2161 | late
  NCL  | Newcastle     | Unit 2, Keelman Trade Park                | Newcastle upon Tyne | NE6 2XL | 0191 498 0347 | 54.9736 | -1.5698 | early
`).map(store => ({
  ...store,
  address: store.address.replaceAll(', ', '|'),
  hours: OPENING_HOURS[store.hours],
}));
