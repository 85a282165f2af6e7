import type { LatLng } from "../geo";

/** The main boarding points, under the names that operators use. The coordinates are those of the agencies' stops. */
export const BOARDING_POINTS: (LatLng & { name: string; aliases: string[] })[] = (
	[
		[
			12.97751,
			77.57141,
			"Majestic",
			"Kempegowda Bus Station",
			"KBS",
			"Bengaluru Majestic",
			"Bangalore Majestic",
		],
		[12.9536, 77.54378, "Satellite Bus Stand", "Mysore Road Satellite Bus Stand", "Mysuru Road Bus Station"],
		[12.95916, 77.57711, "Kalasipalya", "Kalasipalyam"],
		[12.91674, 77.62143, "Silk Board", "Central Silk Board"],
		[13.00821, 77.69535, "KR Puram", "Krishnarajapuram", "KR Pura"],
		[13.19904, 77.70871, "Bengaluru Airport", "Bangalore Airport", "KIAL"],
		[13.0688, 80.2052, "Koyambedu", "CMBT", "Chennai CMBT", "Koyambedu CMBT"],
		[12.87351, 80.07858, "Kilambakkam", "KCBT", "Chennai KCBT", "Kilambakkam KCBT"],
		[13.08179, 80.27525, "Chennai Central", "MGR Central"],
		[13.03467, 80.23001, "T Nagar", "Thyagaraya Nagar"],
		[12.9808, 80.1641, "Chennai Airport", "Meenambakkam Airport"],
		[17.37693, 78.48639, "MGBS", "Mahatma Gandhi Bus Station", "Imlibun", "Hyderabad MGBS"],
		[17.44672, 78.498, "JBS", "Jubilee Bus Station", "Secunderabad JBS"],
		[17.43457, 78.50487, "Secunderabad Station", "Secunderabad", "Secunderabad Railway Station"],
		[17.24078, 78.42925, "Hyderabad Airport", "Shamshabad Airport", "RGIA"],
		[18.4988, 73.8583, "Swargate", "Pune Swargate"],
		[18.5264, 73.8765, "Pune Station", "Pune Railway Station"],
	] as [number, number, string, ...string[]][]
).map(([lat, lng, name, ...aliases]) => ({ lat, lng, name, aliases }));

/** Other names of towns, which the town list lacks. They are found by search only, so no stored key depends on them. */
export const TOWN_NICKNAMES: Record<string, string[]> = {
	"Aurangabad|Maharashtra": ["Chhatrapati Sambhajinagar", "Sambhajinagar"],
	"Ahmedabad|Gujarat": ["Amdavad"],
	"Coimbatore|Tamil Nadu": ["Kovai", "Koyamputhur"],
	"Kochi|Kerala": ["Ernakulam"],
	"Puducherry|Puducherry": ["Pondy"],
	"Robertsonpet|Karnataka": ["KGF", "Kolar Gold Fields"],
	"Tiruchirappalli|Tamil Nadu": ["Trichy", "Tiruchi"],
	"Tirunelveli|Tamil Nadu": ["Nellai"],
	"Visakhapatnam|Andhra Pradesh": ["Vizag"],
};

/** Well-known boarding points of cities that have no list of stops. Only their city is known. Model-written. */
export const LOCALITIES: Record<string, string> = {
	"Ahmedabad|Gujarat": "Paldi, Geeta Mandir, Iscon, CTM, Naroda, Shahibaug, Bapunagar",
	"Bhopal|Madhya Pradesh": "Nadra Bus Stand, Habibganj, Lalghati",
	"Bhubaneswar|Odisha": "Baramunda",
	"Coimbatore|Tamil Nadu": "Gandhipuram, Ukkadam, Hope College, Peelamedu",
	"Delhi|Delhi":
		"Kashmere Gate, Kashmiri Gate, Anand Vihar, Sarai Kale Khan, Majnu Ka Tila, Dhaula Kuan, Akshardham, RK Ashram, Karnal Bypass",
	"Guwahati|Assam": "Paltan Bazar, Khanapara",
	"Indore|Madhya Pradesh": "Sarwate, Teen Imli, Gangwal",
	"Jaipur|Rajasthan": "Sindhi Camp, Narayan Singh Circle, Durgapura",
	"Kochi|Kerala": "Vyttila, Edappally, Kaloor, Palarivattom",
	"Kolkata|West Bengal": "Esplanade, Babughat, Karunamoyee, Dharmatala",
	"Lucknow|Uttar Pradesh": "Alambagh, Charbagh, Kaiserbagh",
	"Madurai|Tamil Nadu": "Mattuthavani, Arapalayam",
	"Mumbai|Maharashtra":
		"Andheri, Bandra, Chembur, Dadar, Goregaon, Kandivali, Malad, Santacruz, Sion, Vile Parle",
	"Nagpur|Maharashtra": "Ganeshpeth, Baidyanath Chowk",
	"Patna|Bihar": "Mithapur, Bairiya",
	"Surat|Gujarat": "Kamrej, Varachha, Adajan, Sahara Darwaja",
	"Thiruvananthapuram|Kerala": "Thampanoor, Kazhakkoottam",
	"Vijayawada|Andhra Pradesh": "Benz Circle, PNBS, Pandit Nehru Bus Station",
	"Visakhapatnam|Andhra Pradesh": "Gurudwara Junction, NAD Junction, Maddilapalem, Dwaraka Bus Station",
};
