/** By state: a name in the town list, and the name that the town goes by today. */
const RENAMED: Record<string, Record<string, string>> = {
	"Andhra Pradesh": {
		Emmiganur: "Yemmiganur",
		Palmaner: "Palamaner",
		Razampeta: "Rajampet",
		Nayudupet: "Naidupeta",
		Pulivendla: "Pulivendula",
		Rayadrug: "Rayadurg",
		Erraguntla: "Yerraguntla",
		Razam: "Rajam",
		Srisailain: "Srisailam",
		Suluru: "Sullurpeta",
	},
	Assam: { Sibsagar: "Sivasagar" },
	Bihar: { Luckeesarai: "Lakhisarai", Dinapore: "Danapur", Mothihari: "Motihari" },
	Chhattisgarh: { "Raj-Nandgaon": "Rajnandgaon" },
	Goa: { Panjim: "Panaji" },
	Gujarat: { Morvi: "Morbi", Dohad: "Dahod", Himatnagar: "Himmatnagar" },
	"Himachal Pradesh": { Kulu: "Kullu" },
	"Jammu and Kashmir": { Baramula: "Baramulla", Sopur: "Sopore" },
	Karnataka: {
		Closepet: "Ramanagara",
		Tumkur: "Tumakuru",
		Chikmagalur: "Chikkamagaluru",
		Chamrajnagar: "Chamarajanagar",
		"Chik Ballapur": "Chikkaballapur",
		Mudbidri: "Moodabidri",
		Sindhnur: "Sindhanur",
		Bantval: "Bantwal",
		Pavugada: "Pavagada",
		Lingsugur: "Lingasugur",
		"Bail-Hongal": "Bailhongal",
	},
	Kerala: {
		Tellicherry: "Thalassery",
		Badagara: "Vadakara",
		"Kizhake Chalakudi": "Chalakudy",
		Angamali: "Angamaly",
		Changanacheri: "Changanassery",
		Kotamangalam: "Kothamangalam",
		Kalpatta: "Kalpetta",
		Tiruvalla: "Thiruvalla",
		Mannarakkat: "Mannarkkad",
		Adur: "Adoor",
		Ferokh: "Feroke",
		Mattanur: "Mattannur",
	},
	"Madhya Pradesh": { Saugor: "Sagar", Murwara: "Katni" },
	Maharashtra: {
		Sholapur: "Solapur",
		Chanda: "Chandrapur",
		Borivli: "Borivali",
		Dombivali: "Dombivli",
		Buldana: "Buldhana",
		Lonavla: "Lonavala",
		Vite: "Vita",
		Sasvad: "Saswad",
	},
	Odisha: { Nowrangapur: "Nabarangpur" },
	Punjab: { "Kapurthala Town": "Kapurthala", "Maler Kotla": "Malerkotla", Zerakpur: "Zirakpur" },
	Rajasthan: { Jhunjhunun: "Jhunjhunu", Dhaulpur: "Dholpur", Jalor: "Jalore" },
	"Tamil Nadu": {
		Teni: "Theni",
		Virudunagar: "Virudhunagar",
		Thenkasi: "Tenkasi",
		Udumalaippettai: "Udumalaipettai",
		Tiruchchendur: "Tiruchendur",
		Karaikkudi: "Karaikudi",
		Aruppukkottai: "Aruppukottai",
		Jalarpet: "Jolarpettai",
		Poonamalle: "Poonamallee",
		Paramagudi: "Paramakudi",
		Arantangi: "Aranthangi",
		Pattukkottai: "Pattukottai",
		Idappadi: "Edappadi",
		Kulittalai: "Kulithalai",
		Andippatti: "Andipatti",
		Shenkottai: "Sengottai",
		Tisaiyanvilai: "Thisayanvilai",
		Jayamkondacholapuram: "Jayankondam",
	},
	Telangana: {
		Suriapet: "Suryapet",
		Kottagudem: "Kothagudem",
		Kamareddi: "Kamareddy",
		Sirsilla: "Sircilla",
		Sangareddi: "Sangareddy",
		Kodar: "Kodad",
		Wanparti: "Wanaparthy",
		Zahirabad: "Zaheerabad",
		Bhaisa: "Bhainsa",
		"Nagar Karnul": "Nagarkurnool",
	},
	"Uttar Pradesh": {
		Fyzabad: "Faizabad",
		Bahraigh: "Bahraich",
		Shahjanpur: "Shahjahanpur",
		"Gonda City": "Gonda",
		Chanduasi: "Chandausi",
	},
	"West Bengal": {
		Darjiling: "Darjeeling",
		Barddhaman: "Bardhaman",
		"Koch Bihar": "Cooch Behar",
		Puruliya: "Purulia",
		Hugli: "Hooghly",
		Katoya: "Katwa",
		Siuri: "Suri",
		Barakpur: "Barrackpore",
		Navadwip: "Nabadwip",
		"Alipur Duar": "Alipurduar",
	},
};

const pairs = Object.entries(RENAMED).flatMap(([state, names]) =>
	Object.entries(names).map(([listed, today]) => ({ state, listed, today })),
);
const TODAYS = new Map(pairs.map(({ state, listed, today }) => [`${listed}|${state}`, today]));
const LISTED = new Map(pairs.map(({ state, listed, today }) => [`${today}|${state}`, listed]));

interface Named {
	name: string;
	state: string | null;
}

export const todaysName = ({ name, state }: Named): string => TODAYS.get(`${name}|${state}`) ?? name;

/** Stored keys are made of this name, so that a renaming changes none of them. */
export const listedName = ({ name, state }: Named): string => LISTED.get(`${name}|${state}`) ?? name;
