mod delivery;
mod smtp_server;
