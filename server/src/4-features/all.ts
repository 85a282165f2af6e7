import type { Module } from "../platform/http/module";
import { authModule } from "./auth/module";
import { bookingsModule } from "./bookings/module";
import { busesModule } from "./buses/module";
import { campaignsModule } from "./campaigns/module";
import { channelModule } from "./channel/module";
import { citiesModule } from "./cities/module";
import { clockModule } from "./clock/module";
import { dashboardModule } from "./dashboard/module";
import { deletionModule } from "./deletion/module";
import { faresModule } from "./fares/module";
import { insightsModule } from "./insights/module";
import { invoicesModule } from "./invoices/module";
import { linksModule } from "./links/module";
import { membersModule } from "./members/module";
import { noticesModule } from "./notices/module";
import { offersModule } from "./offers/module";
import { operatorsModule } from "./operators/module";
import { paceModule } from "./pace/module";
import { photosModule } from "./photos/module";
import { placesModule } from "./places/module";
import { reportsModule } from "./reports/module";
import { reviewsModule } from "./reviews/module";
import { routesModule } from "./routes/module";
import { systemModule } from "./system/module";
import { trackersModule } from "./trackers/module";
import { trackingModule } from "./tracking/module";
import { tripsModule } from "./trips/module";
import { namingEditors } from "./writes/editors";
import { writesModule } from "./writes/module";

export const modules: Module[] = [
	authModule,
	bookingsModule,
	busesModule,
	campaignsModule,
	channelModule,
	citiesModule,
	clockModule,
	dashboardModule,
	deletionModule,
	faresModule,
	insightsModule,
	invoicesModule,
	linksModule,
	membersModule,
	noticesModule,
	offersModule,
	operatorsModule,
	paceModule,
	photosModule,
	reportsModule,
	reviewsModule,
	routesModule,
	placesModule,
	systemModule,
	trackersModule,
	trackingModule,
	tripsModule,
	writesModule,
].map((module) => ({ ...module, routes: module.routes.map(namingEditors) }));
