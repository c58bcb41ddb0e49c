mod privacy;
mod quota;
mod refusals;
mod tiers;
