import ahmedabad from './localities/ahmedabad.json';
import bengaluru from './localities/bengaluru.json';
import bhopal from './localities/bhopal.json';
import bhubaneswar from './localities/bhubaneswar.json';
import chandigarh from './localities/chandigarh.json';
import chennai from './localities/chennai.json';
import coimbatore from './localities/coimbatore.json';
import dehradun from './localities/dehradun.json';
import delhi from './localities/delhi.json';
import faridabad from './localities/faridabad.json';
import gandhinagar from './localities/gandhinagar.json';
import ghaziabad from './localities/ghaziabad.json';
import gurugram from './localities/gurugram.json';
import guwahati from './localities/guwahati.json';
import hyderabad from './localities/hyderabad.json';
import indore from './localities/indore.json';
import jaipur from './localities/jaipur.json';
import kanpur from './localities/kanpur.json';
import kochi from './localities/kochi.json';
import kolkata from './localities/kolkata.json';
import kota from './localities/kota.json';
import lucknow from './localities/lucknow.json';
import mangaluru from './localities/mangaluru.json';
import mumbai from './localities/mumbai.json';
import mysuru from './localities/mysuru.json';
import nagpur from './localities/nagpur.json';
import noida from './localities/noida.json';
import patna from './localities/patna.json';
import prayagraj from './localities/prayagraj.json';
import pune from './localities/pune.json';
import surat from './localities/surat.json';
import thiruvananthapuram from './localities/thiruvananthapuram.json';
import vadodara from './localities/vadodara.json';
import varanasi from './localities/varanasi.json';
import vellore from './localities/vellore.json';
import vijayawada from './localities/vijayawada.json';
import visakhapatnam from './localities/visakhapatnam.json';

/** The rows of one city, grouped by kind. docs/localities.md describes the row format. */
export interface LocalityTable {
  city: string;
  locality: string[];
  college: string[];
  tech_park: string[];
  station: string[];
}

/** Larger rental markets first, because this order breaks ties between cities. */
export const LOCALITY_TABLES: LocalityTable[] = [
  bengaluru,
  mumbai,
  delhi,
  gurugram,
  noida,
  pune,
  hyderabad,
  chennai,
  kolkata,
  ahmedabad,
  ghaziabad,
  faridabad,
  jaipur,
  lucknow,
  chandigarh,
  indore,
  kota,
  kochi,
  thiruvananthapuram,
  coimbatore,
  bhopal,
  nagpur,
  bhubaneswar,
  visakhapatnam,
  surat,
  vadodara,
  gandhinagar,
  patna,
  dehradun,
  mysuru,
  mangaluru,
  guwahati,
  kanpur,
  varanasi,
  prayagraj,
  vijayawada,
  vellore,
];
